import 'tsx/cjs';
import { languages, type Language } from '@lovage/content';
import type { ExpoConfig } from 'expo/config';
import { systemText } from './config-plugins/system-text';
import { nativeWidgetNames, widgetNames } from './src/lib/widgets/snapshot';
import { palettes } from './src/theme/palettes';

const identifier = 'app.lovage';
const { sage } = palettes.light;

function permissionPrompts(language: Language): Record<string, string> {
  const { camera, microphone, speech } = systemText(language).permissions;
  return {
    NSCameraUsageDescription: camera,
    NSMicrophoneUsageDescription: microphone,
    NSSpeechRecognitionUsageDescription: speech,
  };
}

const iosWidgets = widgetNames.map((widget) => ({
  name: nativeWidgetNames[widget],
  displayName: systemText('en').widgets[widget].name,
  description: systemText('en').widgets[widget].description,
  ios: {
    supportedFamilies:
      widget === 'plan' ? ['systemMedium'] : ['systemSmall', 'systemMedium'],
  },
}));

const androidWidgets = widgetNames.map((widget) => ({
  name: nativeWidgetNames[widget],
  label: `@string/${widget}_name`,
  description: `@string/${widget}_description`,
  minWidth: widget === 'plan' ? '250dp' : '110dp',
  minHeight: '110dp',
  targetCellWidth: widget === 'plan' ? 4 : 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // Android's shortest period. It is what moves a widget to the new day.
  updatePeriodMillis: 30 * 60 * 1000,
}));

const config: ExpoConfig = {
  name: 'Lovage',
  slug: 'lovage',
  scheme: 'lovage',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    languages.map((language) => [
      language,
      { ios: permissionPrompts(language) },
    ]),
  ),
  ios: { bundleIdentifier: identifier, infoPlist: permissionPrompts('en') },
  android: {
    package: identifier,
    // A backup would take the scheduled reminders, which name supplements and habits.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/sprig.png',
      monochromeImage: './assets/sprig.png',
      backgroundColor: sage,
    },
    // Without it, a cook timer can ring minutes late while the phone is locked.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    // Expo runs plugins in reverse, so ours see what the libraries' plugins have made.
    './config-plugins/with-app-intents.ts',
    './config-plugins/with-ios-translations.ts',
    ['./config-plugins/with-android-shortcuts.ts', identifier],
    './config-plugins/with-android-translations.ts',
    './config-plugins/with-fewest-permissions.ts',
    './config-plugins/with-no-telemetry.ts',
    // The sitemap route would sit outside the notice gate.
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/sprig.png', imageWidth: 240, backgroundColor: sage },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: palettes.light.positive,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: languages }],
    ['expo-audio', { enableBackgroundPlayback: true }],
    'expo-camera',
    ['expo-image-picker', { photosPermission: false }],
    'expo-speech-recognition',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${identifier}.widgets`,
        groupIdentifier: `group.${identifier}`,
        widgets: iosWidgets,
      },
    ],
    ['react-native-android-widget', { widgets: androidWidgets }],
  ],
};

export default config;
