import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { bundleProblems } from './problems.js';

it('names a stand-in in a bundle and a missing bundle, but no library’s own folder', () => {
  const root = mkdtempSync(join(tmpdir(), 'badator-bundles-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const extras = {
    ios: '/dev/push/local-push-service.ts',
    android: '/node_modules/library/dev/index.js',
  };
  for (const [platform, extra] of Object.entries(extras)) {
    const folder = join(root, '_expo/static/js', platform);
    const sources = ['/mobile/src/App.tsx', extra];
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, 'index.js'), '');
    writeFileSync(join(folder, 'index.js.map'), JSON.stringify({ sources }));
  }

  expect(bundleProblems(root)).toEqual([
    'The ios bundle holds dev/push/local-push-service.ts.',
    'No web bundle holds mobile/src/App.tsx.',
  ]);
});
