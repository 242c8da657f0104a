import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { DEV_DEFAULTS } from '../../../dev/server/defaults';
import { ProductionSettings } from './production-settings';
import { configFrom, readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://homework@127.0.0.1/homework',
  PUBLIC_URL: 'https://homework.test/api/',
  MEDIA_DIR: 'media',
  JWT_SECRET: randomBytes(32).toString('hex'),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Homework <sign-in@homework.test>',
  MODEL_URL: 'http://127.0.0.1:8080/v1',
  MODEL_NAME: 'small',
  PRECISE_MODEL_URL: 'http://127.0.0.1:8081/v1',
  PRECISE_MODEL_NAME: 'large',
};

const configWith = (settings) => configFrom(readSettings(ProductionSettings, { ...REQUIRED, ...settings }));

test('by default one process does both jobs, on loopback, and trusts no proxy', () => {
  expect(configWith({})).toMatchObject({ role: 'all', host: '127.0.0.1', port: 3000, trustProxy: undefined });
});

test.each(Object.keys(REQUIRED))('production does not start without %s', (name) => {
  expect(() => configWith({ [name]: undefined })).toThrow(`Cannot start. ${name} is not set.`);
});

test('an empty value counts as unset', () => {
  expect(configWith({ PORT: ' ', HOST: '' })).toMatchObject({ port: 3000, host: '127.0.0.1' });
});

test.each(['short', 'ab'.repeat(32), 'please-change-me-before-you-go-live-123', DEV_DEFAULTS.JWT_SECRET])(
  'the secret %j is refused',
  (JWT_SECRET) => {
    expect(() => configWith({ JWT_SECRET })).toThrow(/JWT_SECRET: must be at least 32 random/);
  },
);

test.each([{ PORT: 'eighty' }, { ROLE: 'both' }, { TRUST_PROXY: 'true' }, { DATABASE_URL: 'localhost' }])(
  '%j is refused by name',
  (setting) => {
    expect(() => configWith(setting)).toThrow(`${Object.keys(setting)[0]}: `);
  },
);

test('a slash at the end of PUBLIC_URL does not matter', () => {
  expect(configWith({}).publicUrl).toBe('https://homework.test/api');
});
