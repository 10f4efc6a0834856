import { parse } from 'dotenv';
import { existsSync, readFileSync } from 'node:fs';
import { decodeText } from '../common/text.js';
import { ENV_FILE } from './project-files.js';

/**
 * Adds the variables of the root `.env`, if there is one. A real variable
 * wins, even an empty one: that is how to switch a line of the file off.
 */
export const loadEnvFile = (env = process.env, path = ENV_FILE): void => {
  if (!existsSync(path)) return;
  const lines = parse(decodeText(readFileSync(path), path));
  for (const [name, value] of Object.entries(lines)) env[name] ??= value;
};
