// A production install has no compiler, so the owner's commands build only a fresh clone.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (!existsSync(new URL('dist/cli/main.js', import.meta.url))) {
  execSync('npm run --silent build:server', { stdio: 'inherit' });
}
