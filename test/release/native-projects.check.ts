import { cp, readFile, rm } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TRANSLATIONS } from '../../app/src/i18n/translations';
import { expo } from './expo';

// Prebuild rewrites the project that it is given, so it gets a copy.
const COPY = '.data/prebuild';
const IOS = 'ios/HomeworkExplanation';

const read = (path: string) => readFile(`${COPY}/${path}`, 'utf8');

beforeAll(async () => {
  await cp('app', COPY, {
    recursive: true,
    filter: (path) => !/\.test\.|^app\/(dist|android|ios)/.test(path),
  });
  await expo(COPY, 'prebuild', '--no-install');
});
afterAll(() => rm(COPY, { recursive: true, force: true }));

async function androidPermissions() {
  const tags = (await read('android/app/src/main/AndroidManifest.xml')).match(/<uses-permission [^>]*>/g);
  return tags.filter((tag) => !tag.includes('tools:node="remove"'));
}

test("the app's own Android manifest asks for the camera, the network and vibration only", async () => {
  const onEveryVersion = (await androidPermissions()).filter((tag) => !tag.includes('maxSdkVersion'));
  expect(onEveryVersion.map((tag) => /permission\.(\w+)/.exec(tag)[1]).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android asks for storage only up to version 10, where the picker needs it', async () => {
  const storage = (await androidPermissions()).filter((tag) => tag.includes('STORAGE'));
  expect(storage).toEqual([expect.stringMatching(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29"/)]);
});

test("Android's AsyncStorage may hold 200 MB", async () => {
  expect(await read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
});

test('iOS asks for the camera and the photos only', async () => {
  const reasons = (await read(`${IOS}/Info.plist`)).match(/NS\w+UsageDescription/g);
  expect(reasons.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test.each(Object.entries(TRANSLATIONS))(
  'iOS gives its reason for the camera in %s',
  async (language, words) => {
    expect(await read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      words.permissions.camera,
    );
  },
);
