import { beforeEach, describe, expect, it } from 'vitest';
import { OPERATIONS, sendRequest } from './support/api-operations';
import { ROLES } from './support/role-scenario';
import { useRoleScenario } from './support/use-role-scenario';

const { scenario, writeRequests, snapshot } = await useRoleScenario();

beforeEach(snapshot.restore);

it('has a request for every write in openapi.json', () => {
  const writes = [...OPERATIONS.keys()].filter((operation) => !operation.startsWith('GET'));
  expect(new Set(writeRequests.map(({ operation }) => operation))).toEqual(new Set(writes));
});

describe.each(writeRequests)('$operation', (request) => {
  const otherRoles = ROLES.filter((role) => !request.roles.includes(role));

  it.each(request.roles)('is accepted from the %s', async (role) => {
    const { status, text } = await sendRequest(scenario, role, request);
    expect(status, text).toBeLessThan(300);
  });

  if (otherRoles.length === 0) return;

  it('is refused from every other role, and changes nothing', async () => {
    for (const role of otherRoles) {
      const { status, text } = await sendRequest(scenario, role, request);
      expect(role === 'guest' ? [401] : [403, 404], `${role}: ${text}`).toContain(status);
    }
    // A refused attempt may count towards its sender's rate limit.
    expect((await snapshot.listChangedTables()).filter((name) => name !== 'rate_limits')).toEqual(
      [],
    );
  });
});
