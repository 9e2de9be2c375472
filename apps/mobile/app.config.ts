import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { palettes } from './src/theme/palettes';

const identifier = 'app.lovage';
const { sage } = palettes.light;

const config: ExpoConfig = {
  name: 'Lovage',
  slug: 'lovage',
  scheme: 'lovage',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: identifier },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: './assets/sprig.png',
      monochromeImage: './assets/sprig.png',
      backgroundColor: sage,
    },
    // Without it, a cook timer can ring minutes late while the phone is locked.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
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
    'expo-secure-store',
    'expo-localization',
  ],
};

export default config;
