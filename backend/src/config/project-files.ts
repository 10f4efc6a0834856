import { fileURLToPath } from 'node:url';

const inProject = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const ENV_FILE = inProject('.env');
export const MIGRATIONS_FOLDER = inProject('backend/migrations');
export const WEB_APP_FOLDER = inProject('mobile/dist');
