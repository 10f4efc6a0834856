import { describe, expect, it } from 'vitest';
import { HealthRegistry } from '../../backend/src/health/health-registry.js';
import { ownApi, ownDatabase } from './helpers.js';

describe('GET /health', () => {
  it('turns degraded with any one part, and still answers 200', async () => {
    const { url } = await ownDatabase();
    const api = await ownApi({
      env: { DATABASE_URL: url },
      now: '2027-03-01T12:00Z',
    });
    const well = await api.agent.get('/health').expect(200);
    expect(well.body).toMatchObject({
      status: 'ok',
      certificate: { ok: true },
      database: { ok: true },
      timetable: { ok: true },
    });

    api.app.get(HealthRegistry).add('spare', () => ({ ok: false, age: 7 }));
    const unwell = await api.agent.get('/health').expect(200);
    expect(unwell.body).toMatchObject({
      status: 'degraded',
      spare: { ok: false, age: 7 },
    });
  });
});
