import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.woodshop.business';
const GROUND = { light: '#F0F4F8', dark: '#0B1120' };

const config: ExpoConfig = {
  name: 'Woodshop',
  slug: 'woodworking-shop-business',
  version,
  scheme: 'woodshop',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // Android's own backup would send the shop's books off the device unasked.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: '#4F46E5' },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: GROUND.light,
        dark: { backgroundColor: GROUND.dark },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es', 'fr', 'de', 'pt'] }],
  ],
};

export default config;
