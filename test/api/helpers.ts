import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { startApi, type ApiOptions } from '../support/api-server.js';
import { createDatabase } from '../support/database.js';

export const EVENTUALLY = { timeout: 30_000, interval: 100 };

export const aMessage = (fields: object = {}) => ({
  id: randomUUID(),
  type: 'question',
  message: 'Does the night bus run on holidays?',
  consent: false,
  language: 'en',
  installId: randomUUID(),
  appVersion: '1.0.0',
  ...fields,
});

/** A server that ends with the test. */
export const ownApi = async (options: ApiOptions = {}) => {
  const api = await startApi(options);
  onTestFinished(api.close);
  return api;
};

/** A database that is dropped after the test. */
export const ownDatabase = async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  return database;
};
