import { createDatabaseSnapshot } from './database-snapshot';
import { useOpenIdProvider } from './openid-provider';
import { createRoleScenario } from './role-scenario';
import {
  listDrawWrites,
  listEntryWrites,
  listMatchWrites,
  listTournamentWrites,
} from './tournament-write-requests';
import { useTestServer } from './use-test-server';
import { listAccountWrites, listGameWrites, listVenueWrites } from './write-requests';

/** Gives a test file the role scenario, a snapshot of it, and a valid request for every write. */
export async function useRoleScenario() {
  const provider = await useOpenIdProvider();
  const { settings, ...services } = provider.serverOverrides;
  const server = await useTestServer({
    ...services,
    settings: { ...settings, androidCertificateFingerprint: 'AA:BB', appleTeamId: 'TEAM123456' },
  });
  const scenario = await createRoleScenario(server);
  const writeRequests = [
    ...listAccountWrites(scenario, await provider.createIdToken()),
    ...listGameWrites(scenario),
    ...listVenueWrites(scenario),
    ...listTournamentWrites(scenario),
    ...listEntryWrites(scenario),
    ...listDrawWrites(scenario),
    ...listMatchWrites(scenario),
  ];
  return { scenario, writeRequests, snapshot: await createDatabaseSnapshot(server.context.db) };
}
