import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { stickerPng } from '@badator/backend/cli/stickers/qr';

import { DEMO } from './demo/facts.js';

/** Writes a few stops' QR codes as pictures, to hold up to a camera. */
export const writeStopCodes = async (
  folder: string,
  origin: string,
): Promise<void> => {
  await mkdir(folder, { recursive: true });
  for (const { code, town } of [
    DEMO.busyStop,
    DEMO.scheduledStop,
    DEMO.villageStop,
  ]) {
    const picture = await stickerPng(origin, code);
    await writeFile(join(folder, `${code}-${town}.png`), picture);
  }
};
