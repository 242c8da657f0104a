const OF_ANY_TYPE = [undefined, null, true, '', 'text', -1, [], {}];

const TEXTS = ['a\0b', 'a\ud800b', ' ', '\u200b', '\u0301', "'; --%_\\", '__proto__'];
const NUMBERS = [0, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 'NaN', 'Infinity'];

const BY_FORMAT = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
  email: [`${'a'.repeat(240)}@example.test`, 'a\0@example.test'],
  date: ['2027-02-30', '2027-13-01', '0000-01-01', '1970-01-01', '2999-12-31', '9999-12-31'],
  'date-time': [
    '2027-02-30T10:00:00Z',
    '2027-03-10T23:59:60Z',
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59.9999999999-23:59',
    '+275760-09-13T00:00:00.001Z',
  ],
};

const atAndPast = (most) => (most === undefined ? [] : [most, most + 1]);

function ofItsOwnType(schema) {
  if (schema.anyOf) return schema.anyOf.flatMap(ofItsOwnType);
  switch (schema.type) {
    case 'string': {
      const longest = atAndPast(schema.maxLength).map((length) => 'a'.padEnd(length, '\u0301'));
      return [...TEXTS, ...longest, ...(BY_FORMAT[schema.format] ?? [])];
    }
    case 'integer':
    case 'number':
      return [...NUMBERS, ...atAndPast(schema.maximum ?? schema.exclusiveMaximum)];
    case 'array':
      return oddValuesFor(schema.items).map((item) => [item, item]);
    default:
      return [];
  }
}

/** Values at and beyond the edges of a field's JSON Schema. */
export function oddValuesFor(schema) {
  return [...ofItsOwnType(schema), ...OF_ANY_TYPE];
}
