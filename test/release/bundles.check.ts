import { readFile, rm } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { API_URL, expo } from './expo';

const OUTPUT = 'app/dist';
const HERMES_MAGIC = 'c61fbc03c103191f';

beforeAll(() => expo('app', 'export', '--platform', 'ios', '--platform', 'android'));
afterAll(() => rm(OUTPUT, { recursive: true, force: true }));

async function bundleFor(platform: string) {
  const { fileMetadata } = JSON.parse(await readFile(`${OUTPUT}/metadata.json`, 'utf8'));
  return readFile(`${OUTPUT}/${fileMetadata[platform].bundle}`);
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', async () => {
    expect((await bundleFor(platform)).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds the app and none of its stand-ins', async () => {
    const bundle = await bundleFor(platform);
    const texts = [
      'Email me a code',
      'Sample ad',
      'Sample worksheet',
      'Reminders that a phone would schedule',
    ];
    expect(texts.filter((text) => bundle.includes(text))).toEqual(['Email me a code']);
  });
});

test("the server's address comes from the build configuration", { timeout: 60_000 }, async () => {
  const config = JSON.parse(await expo('app', 'config', '--type', 'public', '--json'));
  expect(config.extra.apiUrl).toBe(API_URL);
});
