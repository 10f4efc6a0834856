import type { Place } from '@badator/contract';
import { Command, Option } from 'commander';
import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { InputError, reasonOf } from '../common/errors.js';
import { readOwnerFile } from '../config/owner-file.js';
import { listOf } from '../config/setting-rules.js';
import { DATA_SETTINGS, readSettings } from '../config/settings.js';
import { loadRegion } from '../timetable/load-region.js';
import { inertText } from './inert-text.js';
import { chooseStops } from './stickers/choose-stops.js';
import {
  PAPERS,
  stickerSheets,
  type Paper,
} from './stickers/sticker-sheets.js';
import type { Branding } from './stickers/sticker.js';

interface Options {
  town?: string[];
  line?: string[];
  paper: Paper;
  out: string;
}

const readBranding = async (): Promise<Branding> => {
  const { PUBLIC_URL } = readSettings(process.env, ['PUBLIC_URL']);
  if (!PUBLIC_URL) {
    throw new InputError(
      'PUBLIC_URL is not set: it is the https address that stickers carry',
    );
  }
  const ownerFile = process.env.OWNER_FILE?.trim();
  const owner = ownerFile ? await readOwnerFile(ownerFile) : undefined;
  return { publicUrl: PUBLIC_URL, network: owner?.network ?? 'Badator' };
};

const listWithoutCode = (stops: Place[]): void => {
  if (stops.length === 0) return;
  console.log(
    `No sticker, since the code is missing or shared (${stops.length}):`,
  );
  for (const { id, label, town } of stops) {
    console.log(`  ${inertText([id, label, town].filter(Boolean).join('  '))}`);
  }
};

const printStickers = async (
  codes: string[],
  options: Options,
): Promise<void> => {
  const branding = await readBranding();
  const region = await loadRegion(readSettings(process.env, DATA_SETTINGS));
  const stops = chooseStops(region, {
    codes: codes.flatMap((text) => listOf(text)),
    towns: options.town ?? [],
    lines: options.line ?? [],
  });
  listWithoutCode(stops.filter(({ code }) => !code));
  const stickers = stops.flatMap(({ code, label, town, directions }) =>
    code
      ? {
          code,
          name: label,
          town,
          direction: directions?.slice(0, 2).join(', '),
        }
      : [],
  );
  if (stickers.length === 0)
    throw new InputError('None of these stops has a code.');

  const path = resolve(options.out);
  const pdf = await stickerSheets(stickers, branding, options.paper);
  await writeFile(path, pdf).catch((error: unknown) => {
    throw new InputError(`${path} cannot be written: ${reasonOf(error)}`);
  });
  console.log(`Stickers written to ${path}: ${stickers.length}`);
};

export const stickersCommand = (): Command =>
  new Command('stickers')
    .description('make a PDF of QR stickers, for every stop or for those named')
    .argument('[codes...]', 'stop codes')
    .option('--town <names...>', 'the stops of these towns')
    .option('--line <codes...>', 'the stops of these lines')
    .addOption(
      new Option(
        '--paper <size>',
        'four stickers to an A4 sheet, or one to an A6 page',
      )
        .choices(Object.keys(PAPERS))
        .default('a4'),
    )
    .option('-o, --out <file>', 'where to write the PDF', 'stickers.pdf')
    .action(printStickers);
