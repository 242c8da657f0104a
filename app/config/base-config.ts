import { mapValues } from 'es-toolkit';
import type { ExpoConfig } from 'expo/config';
import { TRANSLATIONS } from '../src/i18n/translations';
import { palettes } from '../src/ui/palettes';
import { withAndroidStorage } from './android-storage';
import { withoutPush } from './ios-extras';

const APP_ID = 'app.homeworkexplanation';

const permissionTexts = mapValues(TRANSLATIONS, ({ permissions }) => ({
  ios: { NSCameraUsageDescription: permissions.camera, NSPhotoLibraryUsageDescription: permissions.photos },
}));

/** What the release app and the development build share. `assets` is the path from the project to the icons. */
export function baseConfig(assets: string): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Homework Explanation',
    slug: 'homework-explanation',
    version: '0.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icon.png`,
    locales: permissionTexts,
    ios: {
      bundleIdentifier: APP_ID,
      infoPlist: { ...permissionTexts.en.ios, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_ID,
      // A backup would carry a learner's pages to Google, and the server already has them.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: `${assets}/mark.png`, backgroundColor: palettes.light.accent },
      permissions: ['android.permission.CAMERA'],
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: `${assets}/notification.png`, color: palettes.light.accent }],
      [
        'expo-splash-screen',
        {
          image: `${assets}/mark.png`,
          imageWidth: 220,
          backgroundColor: palettes.light.accent,
          dark: { backgroundColor: palettes.dark.paper },
        },
      ],
    ],
  };
  return withoutPush(withAndroidStorage(config));
}
