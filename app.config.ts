import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tidemark.diary';
const IMAGE_DIRECTORY = './src/assets/images';
// Native resources cannot read global.css, so these repeat its tokens.
const ACCENT_COLOR = { light: '#0B6E6E', dark: '#4FD1C5' };
const BACKGROUND_COLOR = { light: '#F2F5F5', dark: '#070B0C' };

const config: ExpoConfig = {
  name: 'Tidemark',
  slug: 'tidemark',
  scheme: 'tidemark',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  primaryColor: ACCENT_COLOR.light,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: `${IMAGE_DIRECTORY}/icon.png`, dark: `${IMAGE_DIRECTORY}/iconDark.png` },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    backgroundColor: BACKGROUND_COLOR.light,
    adaptiveIcon: {
      backgroundImage: `${IMAGE_DIRECTORY}/adaptiveBackground.png`,
      foregroundImage: `${IMAGE_DIRECTORY}/adaptiveForeground.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/adaptiveMonochrome.png`,
    },
  },
  plugins: [
    './plugins/withExactAlarms.ts',
    './plugins/withReleaseManifest.ts',
    [
      './plugins/withAndroidTheme.ts',
      { darkAccentColor: ACCENT_COLOR.dark, darkBackgroundColor: BACKGROUND_COLOR.dark },
    ],
    // Mods run in reverse order, so this must precede the plugin that adds the entitlement.
    './plugins/withoutPushEntitlement.ts',
    [
      'expo-notifications',
      { icon: `${IMAGE_DIRECTORY}/notification.png`, color: ACCENT_COLOR.light },
    ],
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: `${IMAGE_DIRECTORY}/splash.png`,
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLOR.light,
        dark: { image: `${IMAGE_DIRECTORY}/splash.png`, backgroundColor: BACKGROUND_COLOR.dark },
      },
    ],
  ],
};

export default config;
