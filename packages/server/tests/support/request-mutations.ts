import fc from 'fast-check';
import {
  isMultipart,
  OPERATIONS,
  resolveSchema,
  type ApiRequest,
  type JsonSchema,
} from './api-operations';
import {
  HEADER_VALUES,
  listBoundaryValues,
  MALFORMED_BODIES,
  WRONG_TYPE_VALUES,
} from './invalid-values';

/** A value to put at `keys` of a valid request. */
export interface Mutation {
  keys: (string | number)[];
  value: unknown;
}

interface Field extends Mutation {
  schema: JsonSchema;
}

const SEED = 20_270_110;

/** The member of a union that `value` belongs to, or else the first. */
function selectVariant(schema: JsonSchema, value: unknown): JsonSchema {
  const resolved = resolveSchema(schema);
  const variants = (resolved.oneOf ?? resolved.anyOf)?.map(resolveSchema);
  if (!variants) return resolved;
  const variant = variants.find(({ properties = {} }) =>
    Object.entries(properties).some(
      ([name, property]) => property.const !== undefined && property.const === Object(value)[name],
    ),
  );
  return variant ?? selectVariant(variants[0]!, value);
}

/** The field itself and all that it contains, optional properties included. */
function listFields(keys: Field['keys'], declaredSchema: JsonSchema, value: unknown): Field[] {
  const schema = selectVariant(declaredSchema, value);
  const field = { keys, schema, value };
  if (value === undefined || value === null) return [field];
  if (Array.isArray(value)) {
    const itemFields = value.flatMap((item, index) => {
      const isRepeat =
        index > 0 && selectVariant(schema.items!, item) === selectVariant(schema.items!, value[0]);
      return isRepeat ? [] : listFields([...keys, index], schema.items!, item);
    });
    return [field, ...itemFields];
  }
  const propertyFields = Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
    listFields([...keys, name], property, Object(value)[name]),
  );
  return [field, ...propertyFields];
}

function listRequestFields(request: ApiRequest): Field[] {
  const { parameters = [], requestBody } = OPERATIONS.get(request.operation)!;
  return [
    ...parameters.flatMap(({ in: location, name, schema }) =>
      listFields([location, name], schema, request[location]?.[name]),
    ),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
      listFields(['body'], schema, request.body),
    ),
  ];
}

/** The same id in upper case, and the ids of the other records of its kind. */
function listRelatedIds(id: unknown, idsByKind: string[][]): string[] {
  if (typeof id !== 'string') return idsByKind.flat();
  const sameKindIds = idsByKind.find((ids) => ids.includes(id)) ?? [];
  return [id.toUpperCase(), ...sameKindIds.filter((otherId) => otherId !== id)];
}

function listValues(
  { keys, schema, value }: Field,
  idsByKind: string[][],
  seed: number,
): unknown[] {
  if (keys[0] === 'header') return HEADER_VALUES;
  const sampleValues = (values: unknown[]) =>
    fc.sample(fc.constantFrom(...values), { seed, numRuns: 1 });
  // Only JSON can carry an object.
  const wrongTypeValues = WRONG_TYPE_VALUES.filter(
    (wrongValue) => keys[0] === 'body' || Array.isArray(wrongValue),
  );
  const values = [
    undefined,
    null,
    ...sampleValues(wrongTypeValues),
    ...listBoundaryValues(schema, String(keys.at(-1)), value),
  ];
  if (schema.format !== 'uuid') return values;
  return [...values, ...listRelatedIds(value, idsByKind), ...sampleValues(idsByKind.flat())];
}

/** Every single-field change to try on `request`. The choice is the same on each run. */
export function listMutations(request: ApiRequest, idsByKind: string[][]): Mutation[] {
  const fieldMutations = listRequestFields(request).flatMap((field, index) =>
    [...new Set(listValues(field, idsByKind, SEED + request.operation.length + index))]
      .filter((value) => value !== field.value)
      .map((value) => ({ keys: field.keys, value })),
  );
  const malformedBodies = request.body === undefined ? [] : MALFORMED_BODIES;
  const contentTypes = isMultipart(request.operation)
    ? ['multipart/form-data', 'multipart/form-data; boundary=other']
    : ['text/plain', 'application/json; charset=unknown'];
  return [
    ...fieldMutations,
    ...malformedBodies.map((value) => ({ keys: ['rawBody'], value })),
    ...contentTypes.map((value) => ({ keys: ['header', 'content-type'], value })),
    { keys: ['header', 'content-encoding'], value: 'gzip' },
    { keys: ['header', 'authorization'], value: 'Bearer é\\' },
  ];
}

/** Returns a copy of `target` with the mutation's value in it. */
export function applyMutation<Target>(target: Target, { keys, value }: Mutation): Target {
  const [key, ...remainingKeys] = keys;
  if (key === undefined) return value as Target;
  const child = applyMutation(Object(target)[key], { keys: remainingKeys, value });
  const copy: object = Array.isArray(target) ? [...target] : { ...Object(target) };
  return Object.assign(copy, { [key]: child }) as Target;
}
