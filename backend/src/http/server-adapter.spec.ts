import supertest from 'supertest';
import { expect, it } from 'vitest';
import { ServerAdapter } from './server-adapter.js';

it('gives Express requests and responses whose prototypes it need not swap', async () => {
  const adapter = new ServerAdapter();
  adapter.initHttpServer({});
  const seen: object[][] = [];
  const note = (...messages: object[]) =>
    seen.push(messages.map(Object.getPrototypeOf));
  adapter.get('/', (request, response) => {
    note(request, response);
    response.json({ path: request.path });
  });

  await supertest(adapter.getHttpServer().prependListener('request', note))
    .get('/')
    .expect(200, { path: '/' });

  const [atBirth, inHandler] = seen;
  expect(inHandler[0]).toBe(atBirth[0]);
  expect(inHandler[1]).toBe(atBirth[1]);
});
