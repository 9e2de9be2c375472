import { File, Paths } from 'expo-file-system';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { dayOf } from '@/lib/time/days';
import {
  facesOn,
  nativeWidgetNames,
  widgetNames,
  type WidgetName,
  type WidgetSnapshot,
} from '@/lib/widgets/snapshot';
import { androidWidget } from './widget-views/android-widget';
import { phoneBlankSnapshot } from './widget-views/phone-blank-snapshot';
import type { Widgets } from './widgets';

const file = new File(Paths.document, 'widgets.json');

/** Android's widgets. iOS loads widgets-native.ios.ts in place of this file. */
export function createNativeWidgets(): Widgets {
  // With the app closed, Android loads the entry point and runs only this task.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const name = widgetNames.find(
      (each) => nativeWidgetNames[each] === widgetInfo.widgetName,
    );
    if (name) renderWidget(draw(name));
  });

  return {
    async show(snapshot) {
      file.write(JSON.stringify(snapshot));
      await redraw();
    },
    async clear() {
      if (file.exists) file.delete();
      await redraw();
    },
  };
}

async function redraw(): Promise<void> {
  for (const name of widgetNames) {
    await requestWidgetUpdate({
      widgetName: nativeWidgetNames[name],
      renderWidget: () => draw(name),
    });
  }
}

function draw(name: WidgetName): WidgetRepresentation {
  return androidWidget(facesOn(readSnapshot(), dayOf(new Date()))[name]);
}

function readSnapshot(): WidgetSnapshot {
  try {
    return JSON.parse(file.textSync());
  } catch {
    // The file is missing, or a full disk cut it short.
    return phoneBlankSnapshot();
  }
}
