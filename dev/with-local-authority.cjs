const { cpSync, existsSync, mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

// Android reads debug-overrides in debuggable builds only. Cleartext is for Metro.
const NETWORK_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
  <debug-overrides>
    <trust-anchors>
      <certificates src="@raw/local_authority" />
    </trust-anchors>
  </debug-overrides>
</network-security-config>
`;

const writeResources = (config) => {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  const authority = join(projectRoot, '.cache/certificates/ca.crt');
  if (!existsSync(authority)) {
    throw new Error('Run `npm run dev` once first: it makes the local CA.');
  }
  const resources = join(platformProjectRoot, 'app/src/main/res');
  cpSync(authority, join(resources, 'raw/local_authority.crt'));
  mkdirSync(join(resources, 'xml'), { recursive: true });
  writeFileSync(join(resources, 'xml/local_network.xml'), NETWORK_CONFIG);
  return config;
};

const nameInManifest = (config) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  application.$['android:networkSecurityConfig'] = '@xml/local_network';
  return config;
};

/** Makes the Android development build trust the CA of `npm run dev`. */
module.exports = (config) =>
  withAndroidManifest(
    withDangerousMod(config, ['android', writeResources]),
    nameInManifest,
  );
