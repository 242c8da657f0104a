import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchChromium } from '../support/chromium';
import { pagePhoto } from '../support/page-images';
import { createTestDatabase } from '../support/test-database';
import { startDevCommand } from './dev-command';

const FIRST_BUNDLE_MS = 400_000;

const browser = await launchChromium();
const database = await createTestDatabase();
const mediaDir = await mkdtemp(join(tmpdir(), 'homework-media-'));
// Empty values keep a developer's own `.env` out of the test.
const unset = { MODEL_URL: '', HOST: '', PUBLIC_URL: '', ROLE: '' };
const dev = await startDevCommand({ DATABASE_URL: database.url, MEDIA_DIR: mediaDir, ...unset });

beforeAll(async () => {
  await Promise.all([dev.printed(/dev server is ready/), dev.printed(/Waiting on/)]);
  const page = await browser.newPage();
  page.setDefaultTimeout(FIRST_BUNDLE_MS);
  await page.goto(dev.url);
  await page.getByLabel('Email address').waitFor();
}, FIRST_BUNDLE_MS);

afterAll(async () => {
  await browser.close();
  await dev.stop();
  await database.drop();
  await rm(mediaDir, { recursive: true });
});

async function explainAPhotoAs(email: string) {
  const page = await browser.newPage({ viewport: { width: 390, height: 800 }, locale: 'en-GB' });
  const tap = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await page.goto(dev.url);
  await page.getByLabel('Email address').fill(email);
  await tap('Email me a code');
  const [, code] = await dev.printed(new RegExp(`${email}.*(\\d{6})`));
  await page.getByLabel('6-digit code').fill(code);
  await tap('Sign in');

  await tap('Capture');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Gallery')]);
  await chooser.setFiles({ name: 'page.jpg', mimeType: 'image/jpeg', buffer: await pagePhoto() });
  await tap('Submit');
  await tap('Show answer');
  return { page, tap };
}

test('with `npm run dev`, a new learner goes from sign-in to an explanation with formulas', async () => {
  const { page } = await explainAPhotoAs('mia@example.test');
  const answer = await page.getByRole('img', { name: /^x = \d$/ }).boundingBox();
  expect(answer.width).toBeGreaterThan(20);
});

test('swiping a History row uncovers Delete, which deletes it', async () => {
  const { page, tap } = await explainAPhotoAs('ren@example.test');
  await page.goto(dev.url);
  await page.getByRole('tab', { name: 'History' }).click();
  const row = await page.getByRole('button', { name: /^Solving/ }).boundingBox();
  const y = row.y + row.height / 2;
  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(100, y, { steps: 10 });
  await page.mouse.up();

  await page.getByText('Delete', { exact: true }).click();
  await tap('Delete');
  await expect
    .poll(() => page.getByRole('button', { name: /^Solving/ }).count(), { timeout: 20_000 })
    .toBe(0);
});
