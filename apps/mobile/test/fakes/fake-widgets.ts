import { dayOf } from '@/lib/time/days';
import { facesOn, type WidgetSnapshot } from '@/lib/widgets/snapshot';
import type { Widgets } from '@/services/widgets';

export class FakeWidgets implements Widgets {
  snapshot: WidgetSnapshot | null = null;

  /** What the home screen shows now. */
  get faces() {
    return this.snapshot && facesOn(this.snapshot, dayOf(new Date()));
  }

  async show(snapshot: WidgetSnapshot) {
    this.snapshot = snapshot;
  }

  async clear() {
    this.snapshot = null;
  }
}
