import { execSync } from 'node:child_process';

/** With SKIP_BUILD set, the last build is used. */
export default (): void => {
  if (process.env.SKIP_BUILD) return;
  execSync('npm run build -w mobile', {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, EXPO_PUBLIC_API_URL: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
};
