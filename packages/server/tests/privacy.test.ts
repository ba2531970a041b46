import { describe, expect, it, vi } from 'vitest';
import openApiDocument from '../openapi.json';
import { LIVE_EVENT_TYPES } from '../src/modules/live/live.schemas';
import type { ApiClient } from './support/api-client';
import { createPrivacyScenario } from './support/privacy-scenario';
import { expandIds, READ_REQUESTS } from './support/read-requests';
import { useTestServer } from './support/use-test-server';

const server = await useTestServer({
  settings: { androidCertificateFingerprint: 'AA:BB', appleTeamId: 'TEAM123456' },
});
const { viewers, secrets, ids, privatePlayerId, rejectedEntryId, liveViewers } =
  await createPrivacyScenario(server);

function fetchAll(viewer: ApiClient, request: string) {
  return Promise.all(expandIds(request, ids).map((path) => viewer.get(path)));
}

function findSecrets(content: unknown): string[] {
  const text = JSON.stringify(content);
  return Object.entries(secrets)
    .filter(([, values]) => values.some((value) => text.includes(value)))
    .map(([name]) => name);
}

describe('the list of requests', () => {
  it('covers every GET operation', () => {
    const paths = Object.entries(openApiDocument.paths)
      .filter(([path, operations]) => 'get' in operations && path !== '/live')
      .map(([path]) => path);
    const coveredPaths = READ_REQUESTS.map((request) =>
      request.split('?')[0].replace(/sheets\/.*/, 'sheets/{sheet}'),
    );
    expect(paths.filter((path) => !coveredPaths.includes(path))).toEqual([]);
  });

  it.each(READ_REQUESTS)('gets an answer to %s for some viewer', async (request) => {
    const responses = await Promise.all(
      Object.values(viewers).map((viewer) => fetchAll(viewer, request)),
    );
    expect(responses.flat().map(({ status }) => status)).toContain(200);
  });
});

describe('all GET operations together', () => {
  it.each([
    ['guest', []],
    ['inviter', []],
    ['applicant', []],
    ['opponent', ['eventsProfile']],
    ['gamePartner', ['eventsProfile']],
    ['scorer', ['eventsProfile']],
    ['venueOwner', ['bookingContact']],
    ['organiser', ['eventsProfile', 'privateProfile', 'payment']],
  ] as const)('reveal to the %s exactly %j', async (viewerName, expected) => {
    const responses = await Promise.all(
      READ_REQUESTS.map((request) => fetchAll(viewers[viewerName], request)),
    );
    expect(findSecrets(responses.flat().map(({ body }) => body))).toEqual(expected);
  });
});

describe('images', () => {
  it.each([
    ["a private player's photo", `/players/${privatePlayerId}/photo`],
    ['a payment screenshot', `/entries/${rejectedEntryId}/screenshot`],
  ])('serve %s to the organiser only', async (_description, path) => {
    const servedViewerNames = [];
    for (const [name, viewer] of Object.entries(viewers)) {
      if ((await viewer.get(path)).status === 200) servedViewerNames.push(name);
    }
    expect(servedViewerNames).toEqual(['organiser']);
  });
});

describe('WebSocket events', () => {
  it('reveal nothing in any type of event', async () => {
    const listEvents = () => liveViewers.flatMap(({ events }) => events);
    await vi.waitFor(() =>
      expect(new Set(listEvents().map(({ type }) => type))).toEqual(new Set(LIVE_EVENT_TYPES)),
    );
    expect(findSecrets(listEvents())).toEqual([]);
  });
});
