import { inspect } from 'node:util';
import { beforeEach, expect, it } from 'vitest';
import { OPERATIONS, sendRequest } from './support/api-operations';
import { connectViewer } from './support/live-viewer';
import { READ_REQUESTS } from './support/read-requests';
import { applyMutation, listMutations } from './support/request-mutations';
import { SIGNED_IN_ROLES } from './support/role-scenario';
import { useRoleScenario } from './support/use-role-scenario';

const { scenario, writeRequests, snapshot } = await useRoleScenario();

/** Finds a record and a role for which the read succeeds. */
async function findValidRead(readRequest: string) {
  const [template, search] = readRequest.split('?');
  const sheet = template.match(/sheets\/(.+)/)?.[1];
  const operation = `GET ${template.replace(/sheets\/.+/, 'sheets/{sheet}')}`;
  const query = Object.fromEntries(new URLSearchParams(search));
  for (const id of scenario.ids[template.split('/')[1]] ?? [undefined]) {
    for (const role of SIGNED_IN_ROLES) {
      const request = { operation, path: { id, sheet }, query, roles: [role] };
      if ((await sendRequest(scenario, role, request)).status === 200) return request;
    }
  }
  throw new Error(`readRequest ${readRequest} succeeds for no role`);
}

const requests = [...(await Promise.all(READ_REQUESTS.map(findValidRead))), ...writeRequests];

beforeEach(snapshot.restore);

it('has a request for every HTTP operation in openapi.json', () => {
  const operations = [...OPERATIONS.keys()].filter((operation) => operation !== 'GET /live');
  expect(new Set(requests.map(({ operation }) => operation))).toEqual(new Set(operations));
});

it.each(requests)('$operation answers no invalid request with a 5xx', async (request) => {
  const failures = [];
  for (const mutation of listMutations(request, Object.values(scenario.ids))) {
    const { status } = await sendRequest(
      scenario,
      request.roles[0],
      applyMutation(request, mutation),
    );
    if (status >= 500) {
      const value = inspect(mutation.value, {
        maxStringLength: 80,
        maxArrayLength: 3,
        breakLength: Infinity,
      });
      failures.push(`${mutation.keys.join('.')} = ${value}`);
    }
    // An accepted write, or an exhausted rate limit, would keep later requests from the SQL.
    const hasChangedRows = status < 300 && !request.operation.startsWith('GET');
    if (hasChangedRows || status === 429) await snapshot.restore();
  }
  expect(failures).toEqual([]);
});

it.each(['', 'text', '%00', '%E0%A4'])(
  'GET /live refuses the tournament id %j with a 404',
  async (tournamentId) => {
    await expect(connectViewer(scenario.server, tournamentId)).rejects.toThrow('404');
  },
);
