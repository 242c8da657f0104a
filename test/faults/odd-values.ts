import { inspect } from 'node:util';
import { chunk } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { aBusyLearner, PHOTO } from './support/busy-learner';
import { oddValuesFor } from './support/odd-values-for';
import { aPhoneOf } from './support/phones';
import { byName, ROUTES, send, validCall, withField } from './support/routes';

// As text, since `JSON.stringify` cannot go this deep.
const DEEP_ARRAY = '['.repeat(20_000) + ']'.repeat(20_000);
const DEEP_OBJECT = `${'{"a":'.repeat(20_000)}0${'}'.repeat(20_000)}`;

const ODD_BODIES = ['', 'null', '7', '[]', '{"id":', '{"__proto__":{}}', '\0', DEEP_ARRAY, DEEP_OBJECT]
  .map((text) => Buffer.from(text))
  .concat(PHOTO.subarray(0, 1000));

function withNested(call, field, json) {
  const { body } = withField(call, field, 'NESTED');
  return { ...call, body: Buffer.from(JSON.stringify(body).replace('"NESTED"', json)) };
}

/** Each spoils one part of a valid call, so that the rest of it gets as far as it can. */
function* spoilersOf({ method, fields }) {
  for (const field of fields) {
    for (const value of oddValuesFor(field.schema)) yield (call) => withField(call, field, value);
    if (field.place !== 'body') continue;
    for (const json of [DEEP_ARRAY, DEEP_OBJECT]) yield (call) => withNested(call, field, json);
  }
  if (method !== 'GET') for (const body of ODD_BODIES) yield (call) => ({ ...call, body });
}

async function aBusyPremiumLearner() {
  const learner = await aBusyLearner();
  await learner.goPremium();
  return learner;
}

describe('with odd values from its own schema', () => {
  // On premium, no cap turns a call away before its odd value is reached.
  let premium;
  beforeAll(async () => {
    premium = await aBusyPremiumLearner();
  });
  // A deletion would take records from the other routes, and ads are for free learners.
  const needsOwnLearner = ({ method, path }) => method === 'DELETE' || path.startsWith('/ads/');

  test.each(byName(ROUTES))('%s never answers 500', async (_, route) => {
    const { ids, token } = needsOwnLearner(route) ? await aBusyLearner() : premium;
    expect((await send(route, await validCall(route, ids), token)).status).toBeOneOf([200, 204]);

    async function expectNo500(spoil) {
      const call = spoil(await validCall(route, ids));
      const { status } = await send(route, call, token);
      expect(status, inspect(call, { maxStringLength: 60, maxArrayLength: 3 })).toBeLessThan(500);
    }
    for (const spoilers of chunk([...spoilersOf(route)], 8)) await Promise.all(spoilers.map(expectNo500));
  });

  test('what the routes accepted still syncs to a phone', async () => {
    const { account } = await aPhoneOf(premium);
    expect(account.records.getState().explanations.has(premium.ids.explanation)).toBe(true);
  });
});
