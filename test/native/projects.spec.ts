import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import plist from 'plist';
import { PNG } from 'pngjs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { parseStringPromise } from 'xml2js';

import { linkedModules, MOBILE, prebuild, runExpo } from './expo.js';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/Badator';

let project;
beforeAll(async () => {
  project = await prebuild('https://bus.example.org');
});
afterAll(() => project?.remove());

const readXml = async (file) =>
  parseStringPromise(await project.read(`${ANDROID}/${file}`));

const permissionsIn = (manifest, filter = (_attributes) => true) =>
  (manifest?.['uses-permission'] ?? [])
    .filter(({ $ }) => filter($))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

describe('the Android project', () => {
  let manifest, application;
  beforeAll(async () => {
    ({ manifest } = await readXml('AndroidManifest.xml'));
    [application] = manifest.application;
  });

  it('asks, with its modules, for no consent but camera and location', async () => {
    const asked = new Set(permissionsIn(manifest));
    for (const folder of (await linkedModules('android')).values()) {
      const xml = await readFile(join(folder, 'src/main/AndroidManifest.xml'))
        // A module need not have a manifest.
        .catch(() => '<manifest />');
      const ofModule = (await parseStringPromise(xml)).manifest;
      permissionsIn(ofModule).forEach((name) => asked.add(name));
    }
    const removed = permissionsIn(
      manifest,
      ($) => $['tools:node'] === 'remove',
    );

    expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual(
      [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'CAMERA',
        'INTERNET',
        'VIBRATE',
      ],
    );
  });

  it('forbids cleartext, and trusts only the system’s authorities', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
    expect(application.$['android:networkSecurityConfig']).toBeUndefined();
  });

  it('keeps its data out of backups and transfers to another phone', async () => {
    expect(application.$['android:allowBackup']).toBe('false');
    const name = application.$['android:dataExtractionRules'].slice(1);
    const rules = (await readXml(`res/${name}.xml`))['data-extraction-rules'];
    for (const way of ['cloud-backup', 'device-transfer']) {
      expect(rules[way][0].exclude.map(({ $ }) => $.domain)).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    }
  });

  it('opens its own scheme, and verified links of the owner’s domain', () => {
    const links = application.activity[0]['intent-filter']
      .filter(({ data }) => data)
      .map(({ $, data }) => [$?.['android:autoVerify'], data[0].$]);
    expect(links).toEqual([
      [undefined, { 'android:scheme': 'badator' }],
      [
        'true',
        {
          'android:scheme': 'https',
          'android:host': 'bus.example.org',
          'android:path': '/',
        },
      ],
    ]);
  });

  it('has our name, identifier, adaptive icon and splash', async () => {
    const resource = (file) => project.read(`${ANDROID}/res/${file}`);
    expect(await project.read('android/app/build.gradle')).toContain(
      "applicationId 'app.badator'",
    );
    expect(await resource('values/strings.xml')).toContain(
      '"app_name">Badator<',
    );
    expect(await resource('mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
      /<background.*<foreground.*<monochrome/s,
    );
    const colours = await resource('values/colors.xml');
    expect(colours).toContain('"iconBackground">#0B5C5A');
    expect(colours).toContain('"splashscreen_background">#0B5C5A');
  });
});

describe('the iOS project', () => {
  const CONSENTS = [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ];
  let info;
  beforeAll(async () => {
    info = plist.parse(await project.read(`${IOS}/Info.plist`));
  });

  it('asks for the camera and when-in-use location only', () => {
    expect(
      Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ).toEqual(CONSENTS);
    expect(info.UIBackgroundModes).toBeUndefined();
  });

  it('asks in Spanish, Basque and English', async () => {
    expect(info.CFBundleLocalizations).toEqual(['es', 'eu', 'en']);
    const texts = new Set();
    for (const language of info.CFBundleLocalizations) {
      const strings = await project.read(
        `${IOS}/Supporting/${language}.lproj/InfoPlist.strings`,
      );
      const entries = [...strings.matchAll(/^(\w+) = "(.+)";$/gm)];
      expect(entries.map(([, key]) => key)).toEqual(CONSENTS);
      entries.forEach(([, , text]) => texts.add(text));
    }
    expect(texts.size).toBe(6);
  });

  it('forbids cleartext, on the local network too', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('keeps its storage out of backups', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('opens its own scheme, and links of the owner’s domain', async () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('badator');
    expect(
      plist.parse(await project.read(`${IOS}/Badator.entitlements`)),
    ).toEqual({
      'com.apple.developer.associated-domains': ['applinks:bus.example.org'],
    });
  });

  it('has our name, identifier, icon and splash', async () => {
    const pixels = async (file) => PNG.sync.read(await readFile(file)).data;
    const icon = `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`;

    expect(info.CFBundleDisplayName).toBe('Badator');
    expect(await project.read(`${IOS}.xcodeproj/project.pbxproj`)).toContain(
      'PRODUCT_BUNDLE_IDENTIFIER = "app.badator"',
    );
    const drawn = await pixels(join(MOBILE, 'assets/icon.png'));
    expect(drawn.equals(await pixels(project.path(icon)))).toBe(true);
    expect(await project.read(`${IOS}/SplashScreen.storyboard`)).toContain(
      'image="SplashScreenLogo"',
    );
  });
});

it.each(['http://bus.example.org', 'bus.example.org'])(
  'builds nothing for a backend at %s',
  async (address) => {
    const env = { EXPO_PUBLIC_API_URL: address };
    await expect(runExpo('cli', ['config'], { env })).rejects.toThrow(
      'EXPO_PUBLIC_API_URL is not an https address',
    );
  },
);
