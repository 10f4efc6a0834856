import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { runExpo } from '../test/native/expo.js';
import { writeCertificates } from './certificate.js';

const DEV = import.meta.dirname;
const INPUTS = ['app.config.ts', 'package.json', 'with-local-authority.cjs'];

/** A copy, as `expo prebuild` also rewrites package.json. */
const copyProject = async () => {
  const root = await mkdtemp(join(tmpdir(), 'badator-dev-build-'));
  onTestFinished(() => rm(root, { recursive: true }));
  for (const name of INPUTS) await cp(join(DEV, name), join(root, 'dev', name));
  for (const name of ['node_modules', 'mobile']) {
    await symlink(join(DEV, '..', name), join(root, name), 'junction');
  }
  return join(root, 'dev');
};

const linkedOnIos = async (cwd) => {
  const args = ['react-native-config', '-p', 'ios', '--json'];
  const { dependencies } = JSON.parse(
    await runExpo('autolinking', args, { cwd }),
  );
  return Object.keys(dependencies).sort();
};

describe('the development build', () => {
  it('trusts the local authority on Android, under an id of its own', async () => {
    const cwd = await copyProject();
    const { ca } = await writeCertificates(join(cwd, '.cache/certificates'));
    const read = (file) => readFile(join(cwd, 'android/app', file), 'utf8');

    await runExpo('cli', ['prebuild', '--no-install', '-p', 'android'], {
      cwd,
    });

    expect(await read('build.gradle')).toContain(
      "applicationId 'app.badator.dev'",
    );
    expect(await read('src/main/AndroidManifest.xml')).toContain(
      'android:networkSecurityConfig="@xml/local_network"',
    );
    expect(await read('src/main/res/xml/local_network.xml')).toMatch(
      /<debug-overrides>.*@raw\/local_authority.*<\/debug-overrides>/s,
    );
    expect(await read('src/main/res/raw/local_authority.crt')).toBe(ca);
  });

  it('links the native modules that the app does', async () => {
    const linked = await linkedOnIos(DEV);

    expect(linked).toContain('react-native-vision-camera');
    expect(linked).toEqual(await linkedOnIos(join(DEV, '../mobile')));
  });
});
