import { partition } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { aBusyLearner } from './support/busy-learner';
import { byName, ROUTES, send, validCall, withField } from './support/routes';
import { aLearner, rowsOf } from './support/servers';

const NO_SUCH_RECORD = { status: 404, code: 'not_found', message: 'There is no such record.' };

const idFieldsOf = (route) => route.fields.filter(({ schema }) => schema.format === 'uuid');

const [open, guarded] = partition(ROUTES, ({ isOpen }) => isOpen);
const [withIds, withoutIds] = partition(guarded, (route) => idFieldsOf(route).length > 0);

describe('a learner’s records are neither read nor changed:', () => {
  let owner, ownersRows, other;
  beforeAll(async () => {
    [owner, other] = await Promise.all([aBusyLearner(), aBusyLearner()]);
    ownersRows = await rowsOf(owner);
  });

  test('only four routes are open to all', () => {
    const names = open.map(({ name }) => name);
    expect(names).toEqual(['GET /health', 'GET /openapi.json', 'POST /auth/code', 'POST /auth/session']);
  });

  test.each(byName(guarded))('%s refuses a call with no token', async (_, route) => {
    expect(await send(route, validCall(route, owner.ids))).toMatchObject({ status: 401 });
    expect(await rowsOf(owner)).toEqual(ownersRows);
  });

  test.each(byName(withIds))(
    '%s finds nothing by another learner’s ids, one at a time or all',
    async (_, route) => {
      const ownersCall = validCall(route, owner.ids, owner.ids);
      const mixedCalls = idFieldsOf(route).map((field) =>
        withField(validCall(route, other.ids), field, ownersCall[field.place][field.name]),
      );

      for (const call of [...mixedCalls, ownersCall]) {
        const { status, text } = await send(route, call, other.token);
        expect({ status, ...JSON.parse(text) }).toEqual(NO_SUCH_RECORD);
      }
      expect(await rowsOf(owner)).toEqual(ownersRows);
    },
  );

  test.each(byName(withoutIds))('%s keeps to the learner who calls it', async (_, route) => {
    const { status, text } = await send(route, validCall(route, owner.ids), (await aLearner()).token);

    expect(status).toBeOneOf([200, 204]);
    expect([owner.userId, ...Object.values(owner.ids)].filter((id) => text.includes(id))).toEqual([]);
    expect(await rowsOf(owner)).toEqual(ownersRows);
  });
});
