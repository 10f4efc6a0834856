import { parse } from 'dotenv';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { tempFile } from '../../../test/support/temp-file.js';
import { loadEnvFile } from './env-file.js';
import { ENV_FILE } from './project-files.js';
import { Settings } from './settings.js';

describe('the .env file', () => {
  it('fills in only what the real environment leaves out', () => {
    const env = { PORT: '443', TOWNS_FILE: '' };
    loadEnvFile(
      env,
      tempFile(
        '.env',
        '\uFEFF# A note\r\n \r\nHOST=::\r\nPORT=1\r\nTOWNS_FILE=towns.json\r\n',
      ),
    );
    expect(env).toEqual({ HOST: '::', PORT: '443', TOWNS_FILE: '' });
  });

  it('has an example that shows every setting', () => {
    const example = readFileSync(`${ENV_FILE}.example`, 'utf8');
    const names = Object.keys(parse(example.replace(/^#(?=\w+=)/gm, '')));
    expect(names.sort()).toEqual(Object.keys(new Settings()).sort());
  });
});
