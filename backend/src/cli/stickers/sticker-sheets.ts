import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

import {
  drawSticker,
  STICKER_HEIGHT,
  STICKER_WIDTH,
  type Branding,
  type Sticker,
} from './sticker.js';

/** How many stickers fit across each paper size, and as many down. */
export const PAPERS = { a4: 2, a6: 1 } as const;
export type Paper = keyof typeof PAPERS;

const POINTS_PER_MM = 72 / 25.4;

const fontFile = (weight: string): string =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/atkinson-hyperlegible-next/${weight}/AtkinsonHyperlegibleNext_${weight}.ttf`,
  );

export const stickerSheets = (
  stickers: readonly Sticker[],
  branding: Branding,
  paper: Paper,
): Promise<Buffer> => {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    info: { Title: `${branding.network}: stop stickers`, Creator: 'Badator' },
  })
    .registerFont('regular', fontFile('400Regular'))
    .registerFont('bold', fontFile('700Bold'));
  const across = PAPERS[paper];
  stickers.forEach((sticker, index) => {
    const slot = index % across ** 2;
    if (slot === 0) pdf.addPage({ size: paper.toUpperCase(), margin: 0 });
    pdf
      .save()
      .scale(POINTS_PER_MM)
      .translate(
        (slot % across) * STICKER_WIDTH,
        Math.floor(slot / across) * STICKER_HEIGHT,
      );
    drawSticker(pdf, sticker, branding);
    pdf.restore();
  });
  pdf.end();
  return buffer(pdf);
};
