import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { HealthRegistry } from '../../backend/src/health/health-registry.js';
import { startApi, type Api } from '../support/api-server.js';

describe('GET /health', () => {
  let api: Api;
  beforeAll(async () => {
    api = await startApi({});
  });
  afterAll(() => api.close());

  it('turns degraded with any one part, and still answers 200', async () => {
    api.app.get(HealthRegistry).add('spare', () => ({ ok: false, why: 'x' }));
    const { body } = await api.agent.get('/health').expect(200);
    expect(body).toMatchObject({
      status: 'degraded',
      certificate: { ok: true },
      spare: { ok: false, why: 'x' },
    });
  });
});
