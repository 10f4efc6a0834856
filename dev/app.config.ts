import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';

export default ({ projectRoot }: { projectRoot: string }): ExpoConfig => {
  const app: ExpoConfig = requireTypeScript(
    '../mobile/app.config.ts',
    `${projectRoot}/app.config.ts`,
  ).default;
  return {
    ...app,
    // It has its own identity, so that it installs beside a release.
    name: `${app.name} Dev`,
    ios: {
      ...app.ios,
      bundleIdentifier: `${app.ios?.bundleIdentifier}.dev`,
      infoPlist: {
        ...app.ios?.infoPlist,
        // The JavaScript comes from Metro, over http on the local network.
        NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      },
    },
    android: { ...app.android, package: `${app.android?.package}.dev` },
    plugins: [...(app.plugins ?? []), './with-local-authority.cjs'],
  };
};
