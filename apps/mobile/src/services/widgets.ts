import type { WidgetSnapshot } from '@/lib/widgets/snapshot';

export interface Widgets {
  /** Stores the snapshot where the widgets can read it without the app, and redraws them. */
  show(snapshot: WidgetSnapshot): Promise<void>;
  /** Removes the snapshot, so that the widgets ask to open the app. */
  clear(): Promise<void>;
}
