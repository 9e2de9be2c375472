import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { runInNewContext } from 'node:vm';
import { AppRegistry } from 'react-native';
import { createI18n } from '@/i18n/create-i18n';
import { widgetSnapshot } from '@/i18n/widget-snapshot';
import * as android from '@/services/widgets-native.ts';
import * as ios from '@/services/widgets-native.ios';
import { palettes } from '@/theme/palettes';

const mockPhone = { file: null, drawn: null, iosWidgets: {} };

jest.mock('@/services/device-native', () => ({
  nativeDevice: { languageTags: () => ['en-US'] },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    get exists() {
      return mockPhone.file !== null;
    }
    write(text) {
      mockPhone.file = text;
    }
    delete() {
      mockPhone.file = null;
    }
    textSync() {
      if (!this.exists) throw new Error('No such file');
      return mockPhone.file;
    }
  },
}));
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async () => [],
    drawWidgetById: (trees) => (mockPhone.drawn = trees),
  },
}));
jest.mock('expo-widgets', () => ({
  createWidget: (name, layout) => ({
    updateTimeline: (timeline) =>
      (mockPhone.iosWidgets[name] = { layout, timeline }),
  }),
}));

const snapshot = widgetSnapshot(
  createI18n('en').t,
  { lang: 'en', units: 'metric', waterGoal_ml: 2000 },
  { today: '2027-01-07', waterTodayMl: 1250, checklists: [], slots: [] },
);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T09:00') }));

describe('on Android, with the app closed', () => {
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation(() => {});
  let widgets;

  beforeEach(async () => {
    widgets = android.createNativeWidgets();
    await widgets.show(snapshot);
  });

  async function drawWater() {
    const [, provideTask] = registerTask.mock.lastCall;
    await provideTask()({
      widgetName: 'WaterWidget',
      widgetAction: 'WIDGET_UPDATE',
    });
    return mockPhone.drawn;
  }

  it('the task draws the stored snapshot', async () => {
    expect((await drawWater()).light.props).toMatchObject({
      accessibilityLabel: 'Thu · Water, 1,250, of 2,000 ml water',
      clickActionData: { uri: 'lovage:///log/water' },
    });
  });

  it('the task draws a dark face too', async () => {
    expect((await drawWater()).dark.props.backgroundColor).toBe(
      palettes.dark.canvas,
    );
  });

  it('the task asks to open the app once the snapshot is cleared', async () => {
    await widgets.clear();

    expect((await drawWater()).light.props.accessibilityLabel).toBe(
      'Water, Open Lovage to see today.',
    );
  });
});

describe('on iOS, in the widget extension', () => {
  beforeEach(() => ios.createNativeWidgets().show(snapshot));

  /** Runs the layout's text with only the globals that the extension has. */
  function draw(props, colorScheme) {
    const jsx = (_, elementProps) => elementProps;
    const globals = {
      ...swiftUi,
      ...modifiers,
      _jsx: jsx,
      _jsxs: jsx,
      _jsxDEV: jsx,
      _jsxFileName: '',
    };
    const layout = runInNewContext(
      `(${mockPhone.iosWidgets.WaterWidget.layout})`,
      globals,
    );
    return JSON.stringify(layout(props, { colorScheme }));
  }

  it.each(['light', 'dark'])(
    'the layout draws today in the %s colors',
    (scheme) => {
      const drawn = draw(
        mockPhone.iosWidgets.WaterWidget.timeline[0].props,
        scheme,
      );

      expect(drawn).toContain('of 2,000 ml water');
      expect(drawn).toContain(palettes[scheme].canvas);
    },
  );

  it('the layout draws a placeholder without props', () => {
    expect(draw({}, 'light')).toContain('containerBackground');
  });
});
