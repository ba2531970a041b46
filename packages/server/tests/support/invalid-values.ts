import type { JsonSchema } from './api-operations';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

export const WRONG_TYPE_VALUES = [true, 7, 'text', [], ['a', 'b'], {}, { id: 1 }, [[null]]];

const NUMBERS = [0, -1, 0.5, 2 ** 31, 1e308, Number.MIN_VALUE];
const DATES = ['0000-01-01', '2000-01-01', '2027-02-30', '2099-12-31', '9999-12-31', 'infinity'];
const INSTANTS = [
  ...DATES.map((date) => `${date}T18:30:00Z`),
  '2027-01-11T04:30:00.001Z',
  '2027-01-11T10:00:00+23:59',
];
const TEXTS = ['', ' ', 'a\0b', 'a\ud800', `\u0301'";--\r\n%_:*&|!(<{[\\`, '__proto__'];
const CLOCK_TIMES = ['00:00', '23:30', '24:00', '10:15'];
const COORDINATES = ['90,180', '-90,-180', '91,181', 'NaN,Infinity', '1e-320,1e-320', ','];

const FILES = [
  '',
  'not an image',
  '\x89PNG\r\n\x1a\n',
  '<svg xmlns="http://www.w3.org/2000/svg" width="99999" height="99999"/>',
].map((content) => new Blob([Buffer.from(content, 'latin1')], { type: 'image/png' }));

/** Sort keys in the shapes that the lists use, each with one extreme part. */
const CURSORS = [...NUMBERS, ...DATES, ...INSTANTS, 'a\0b', 'a\ud800', NIL_ID]
  .flatMap((part) => [
    part,
    [part, NIL_ID],
    typeof part === 'number' ? [part, '2027-01-11T04:30:00Z', NIL_ID] : [0, part, NIL_ID],
    {
      priority: 0,
      startDate: '2027-01-11',
      order: 0,
      id: NIL_ID,
      [typeof part === 'number' ? 'order' : 'startDate']: part,
    },
  ])
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

const TEXTS_BY_FIELD_NAME: Record<string, string[]> = {
  cursor: CURSORS,
  near: COORDINATES,
  open: CLOCK_TIMES,
  close: CLOCK_TIMES,
  from: CLOCK_TIMES,
  to: CLOCK_TIMES,
  dailyStartTime: CLOCK_TIMES,
};

export const HEADER_VALUES = ['', 'é\\\'"', 'k'.repeat(100), 'k'.repeat(101)];

const NESTED_ARRAYS = '['.repeat(20_000) + ']'.repeat(20_000);
export const MALFORMED_BODIES = [
  '',
  '{"name":',
  'null',
  '[]',
  '{"__proto__":{"a":1}}',
  NESTED_ARRAYS,
];

function listTexts({ format, maxLength = 2000 }: JsonSchema, fieldName: string): unknown[] {
  if (format === 'binary') return FILES;
  if (format === 'date') return DATES;
  if (format === 'date-time') return INSTANTS;
  if (format === 'uuid') return [NIL_ID, 'a\0b', '%E0%A4', '%00'];
  // U+FDFA takes three bytes, and 18 characters once it is normalised.
  const longTexts = ['\ufdfa'.repeat(maxLength), 'a'.repeat(maxLength + 1)];
  return [...TEXTS, ...longTexts, ...(TEXTS_BY_FIELD_NAME[fieldName] ?? [])];
}

/** Values of the type of `schema`, at and past its limits. `validValue` supplies a list's items. */
export function listBoundaryValues(
  schema: JsonSchema,
  fieldName: string,
  validValue: unknown,
): unknown[] {
  const { type, minimum = 0, maximum = 0, maxItems = 1000 } = schema;
  if (schema.enum) return [schema.enum[0], schema.enum.at(-1), 'constructor'];
  if (type === 'boolean') return [true, false];
  if (type === 'string') return listTexts(schema, fieldName);
  if (type === 'integer' || type === 'number')
    return [...new Set([minimum - 1, minimum, maximum, maximum + 1, ...NUMBERS])];
  if (!Array.isArray(validValue)) return [];
  return [0, 2, maxItems, maxItems + 1].map((length) => Array(length).fill(validValue[0]));
}
