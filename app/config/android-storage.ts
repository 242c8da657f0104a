import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withGradleProperties } from 'expo/config-plugins';

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

export function withAndroidStorage(config: ExpoConfig): ExpoConfig {
  return withLargeAsyncStorage(withPickerPermission(config));
}

/** AsyncStorage holds 6 MB by default, which is under a thousand explanations. */
function withLargeAsyncStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return mod;
  });
}

/** Up to Android 10 the crop picker refuses to open without this permission. Later versions never get it. */
function withPickerPermission(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== WRITE_STORAGE);
    const $ = {
      'android:name': WRITE_STORAGE,
      'android:maxSdkVersion': '29',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...others, { $ }];
    return mod;
  });
}
