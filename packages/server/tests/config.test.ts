import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { readConfig } from '../src/config';
import { clientConfigSchema } from '../src/modules/system/system.schemas';
import { buildServerEnvironment } from './support/server-process';

function stubEnvironment(variables: NodeJS.ProcessEnv) {
  for (const [name, value] of Object.entries(variables)) vi.stubEnv(name, value);
}

const readClientConfig = () => clientConfigSchema.parse(readConfig().settings);

beforeEach(() => stubEnvironment(buildServerEnvironment('postgres://localhost/shuttle_adda')));
afterEach(() => vi.unstubAllEnvs());

describe('the operator settings', () => {
  it('reach the app', () => {
    stubEnvironment({ OPERATOR_NAME: 'Smash Sports LLP', CONTACT_EMAIL: 'help@smash.example' });
    expect(readClientConfig()).toMatchObject({
      operatorName: 'Smash Sports LLP',
      contactEmail: 'help@smash.example',
    });
  });

  it('are optional', () => {
    stubEnvironment({ OPERATOR_NAME: '', CONTACT_EMAIL: '' });
    expect(readClientConfig()).toMatchObject({ operatorName: undefined, contactEmail: undefined });
  });
});
