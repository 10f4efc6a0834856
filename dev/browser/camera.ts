import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

const WIDTH = 640;
const HEIGHT = 480;
const CODE_SIZE = 240;
const GREY = 128;

export const cameraFlags = (file: string): string[] => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

const drawInCentre = (luma: Buffer, { width, data }: PNG): void => {
  const corner = ((HEIGHT - CODE_SIZE) / 2) * WIDTH + (WIDTH - CODE_SIZE) / 2;
  const scaled = (at: number): number => Math.floor((at * width) / CODE_SIZE);
  for (let y = 0; y < CODE_SIZE; y++) {
    for (let x = 0; x < CODE_SIZE; x++) {
      luma[corner + y * WIDTH + x] = data[(scaled(y) * width + scaled(x)) * 4];
    }
  }
};

/** Writes the one-frame video that Chromium's camera sees: a square PNG, or nothing. */
export const showToCamera = async (
  file: string,
  picture?: Buffer,
): Promise<void> => {
  const frame = Buffer.alloc(WIDTH * HEIGHT * 1.5, GREY);
  if (picture) drawInCentre(frame, PNG.sync.read(picture));
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
  // Written over in place, since a running camera keeps the file open.
  await writeFile(file, Buffer.concat([Buffer.from(header), frame]), {
    flag: existsSync(file) ? 'r+' : 'w',
  });
};
