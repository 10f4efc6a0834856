import { execSync } from 'node:child_process';

/** With SKIP_BUILD set, the tests run on the last build. */
export default () => {
  if (process.env.SKIP_BUILD) return;
  execSync('npm run build -w mobile', {
    cwd: new URL('../../..', import.meta.url),
    env: { ...process.env, EXPO_PUBLIC_API_URL: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
};
