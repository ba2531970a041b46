import { dehydrate, QueryClient } from '@tanstack/react-query';
import { MAX_CACHE_LENGTH, serializeCache } from './cache-serializer';

/** Takes the length of each query's data, oldest first, and returns the stored queries' names. */
function listStoredNames(lengthsByName: Record<string, number>) {
  const client = new QueryClient();
  Object.entries(lengthsByName).forEach(([name, length], index) =>
    client.setQueryData([name], { text: 'x'.repeat(length) }, { updatedAt: index + 1 }),
  );
  const json = serializeCache({ timestamp: 0, buster: '', clientState: dehydrate(client) });
  return JSON.parse(json).clientState.queries.map(
    (query: { queryKey: string[] }) => query.queryKey[0],
  );
}

describe('serializeCache', () => {
  it('drops the oldest queries of a cache over the limit', () => {
    const length = MAX_CACHE_LENGTH * 0.4;
    expect(listStoredNames({ first: length, second: length, third: length })).toEqual([
      'third',
      'second',
    ]);
  });

  it('keeps older queries when the newest alone is over the limit', () => {
    expect(listStoredNames({ account: 100, matches: MAX_CACHE_LENGTH })).toEqual(['account']);
  });
});
