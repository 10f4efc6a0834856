import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { stickerPng } from '@badator/backend/cli/stickers/qr';
import type { Language } from '@badator/contract';
import { test as base, expect } from '@playwright/test';
import QRCode from 'qrcode';

import { cameraFlags, showToCamera } from '../../dev/browser/camera.js';
import { presetStorage } from '../../dev/browser/storage.js';
import { startStandIn, type StandIn } from '../stand-in/server.js';
import { startDemoServer, type DemoServer } from './support/demo-server.js';
import { publishNotices } from './support/notices.js';
import { watchForFaults } from './support/watch.js';

export { expect };
export { DEMO } from '../../dev/demo/facts.js';
export { STAND_IN } from '../stand-in/answers.js';
export { expectAccessible } from './support/accessibility.js';

interface OpenOptions {
  path?: string;
  /** Null is a fresh install. */
  language?: Language | null;
  /** What the device holds already, by slice. */
  stored?: Record<string, object>;
  /** The demo server unless given. */
  backend?: { url: string };
}

interface Camera {
  /** Allows the camera, which sees a QR code of `payload`, or nothing. */
  show(payload?: string): Promise<void>;
  showSticker(code: string): Promise<void>;
  deny(): Promise<void>;
}

interface TestFixtures {
  openApp: (options?: OpenOptions) => Promise<void>;
  camera: Camera;
  /** Adds to the owner's notice file for this test, and waits until it is served. */
  addNotices: (notices: object[]) => Promise<void>;
  standIn: StandIn;
  /** Page errors and foreign hosts. A test fails unless this ends empty. */
  faults: string[];
}

interface WorkerFixtures {
  scratchFolder: string;
  cameraFile: string;
  server: DemoServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  scratchFolder: [
    async ({ browserName }, use) => {
      const folder = await mkdtemp(join(tmpdir(), `badator-${browserName}-`));
      await use(folder);
      await rm(folder, { recursive: true, force: true });
    },
    { scope: 'worker' },
  ],

  cameraFile: [
    async ({ scratchFolder }, use) => {
      const file = join(scratchFolder, 'camera.y4m');
      await showToCamera(file);
      await use(file);
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, cameraFile }, use) =>
      use({ ...launchOptions, args: cameraFlags(cameraFile) }),
    { scope: 'worker' },
  ],

  server: [
    async ({ scratchFolder }, use) => {
      const server = await startDemoServer(scratchFolder);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  faults: [
    async ({ context }, use) => {
      const faults = watchForFaults(context);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  baseURL: ({ server }, use) => use(server.url),

  openApp: ({ page, server }, use) =>
    use(
      async ({
        path = '/',
        language = 'en',
        stored,
        backend = server,
      } = {}) => {
        const settings = language && {
          settings: { language, ...stored?.settings },
        };
        await presetStorage(page, backend.url, { ...stored, ...settings });
        await page.goto(backend.url + path);
      },
    ),

  camera: async ({ context, cameraFile }, use) => {
    const show = async (picture?: Buffer) => {
      await showToCamera(cameraFile, picture);
      await context.grantPermissions(['camera']);
    };
    await use({
      show: async (payload) =>
        show(payload ? await QRCode.toBuffer(payload) : undefined),
      showSticker: async (code) =>
        show(await stickerPng('https://bus.example.org', code)),
      deny: async () => {
        await context.clearPermissions();
        // Chromium denies whatever a grant leaves out.
        await context.grantPermissions([]);
      },
    });
    await showToCamera(cameraFile);
  },

  addNotices: async ({ server, request }, use) => {
    await use((notices) => publishNotices(server, request, notices));
    await publishNotices(server, request, []);
  },

  // eslint-disable-next-line no-empty-pattern
  standIn: async ({}, use) => {
    const standIn = await startStandIn();
    await use(standIn);
    standIn.stop();
  },
});
