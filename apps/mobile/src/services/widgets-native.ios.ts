import { createWidget } from 'expo-widgets';
import { dayOf } from '@/lib/time/days';
import {
  nativeWidgetNames,
  timelineOf,
  widgetNames,
  type WidgetSnapshot,
} from '@/lib/widgets/snapshot';
import { palettes } from '@/theme/palettes';
import { IosWidget } from './widget-views/ios-widget';
import { phoneBlankSnapshot } from './widget-views/phone-blank-snapshot';
import type { Widgets } from './widgets';

export function createNativeWidgets(): Widgets {
  const widgets = widgetNames.map((name) => ({
    name,
    widget: createWidget(nativeWidgetNames[name], IosWidget),
  }));

  async function show(snapshot: WidgetSnapshot): Promise<void> {
    const timeline = timelineOf(snapshot, dayOf(new Date()));

    for (const { name, widget } of widgets) {
      widget.updateTimeline(
        timeline.map(({ date, faces }) => ({
          date,
          props: { face: faces[name], palettes },
        })),
      );
    }
  }

  return { show, clear: () => show(phoneBlankSnapshot()) };
}
