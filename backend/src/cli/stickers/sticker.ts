import type { BitMatrix } from 'qrcode';

import { QUIET_ZONE, stickerModules } from './qr.js';

export interface Sticker {
  code: string;
  name: string;
  town?: string;
  /** Where its buses head, so that it is put up on the right side of the road. */
  direction?: string;
}

export interface Branding {
  network: string;
  publicUrl: string;
}

/** A6. All sizes here are millimetres. */
export const STICKER_WIDTH = 105;
export const STICKER_HEIGHT = 148;

/** Office printers leave the edge of the sheet blank. */
const MARGIN = 6;
const CORNER = 4;
const HEADER_END = 41;
const TEXT_LEFT = MARGIN + 4;
const TEXT_WIDTH = STICKER_WIDTH - 2 * TEXT_LEFT;
const SMALLEST_TEXT = 2.6;
const QR_SIDE = 66;

const TEAL = '#0B5C5A';
const BLACK = '#000000';
const WHITE = '#FFFFFF';

const CODE_LABEL = 'Parada · Geltokia · Stop';
const INSTRUCTIONS = [
  'Escanea para ver cuándo llega tu autobús',
  'Eskaneatu autobusa noiz datorren ikusteko',
  'Scan to see when your bus is coming',
];

interface TextBox {
  top: number;
  height: number;
  size: number;
  font: 'regular' | 'bold';
  colour: string;
}

/** Centred in its box. A long text wraps and shrinks before it is cut. */
const drawText = (
  pdf: PDFKit.PDFDocument,
  text: string,
  box: TextBox,
): void => {
  const layout = { width: TEXT_WIDTH, align: 'center' } as const;
  const heightAt = (size: number): number =>
    pdf.font(box.font).fontSize(size).heightOfString(text, layout);
  let { size } = box;
  while (heightAt(size) > box.height && size > SMALLEST_TEXT) size -= 0.2;
  const slack = Math.max(box.height - heightAt(size), 0);
  pdf.fillColor(box.colour).text(text, TEXT_LEFT, box.top + slack / 2, {
    ...layout,
    height: box.height,
    ellipsis: true,
  });
};

/** As one shape, so that it stays sharp at any size and shows no seams. */
const drawQr = (pdf: PDFKit.PDFDocument, modules: BitMatrix): void => {
  pdf
    .save()
    .translate((STICKER_WIDTH - QR_SIDE) / 2, HEADER_END)
    .scale(QR_SIDE / (modules.size + 2 * QUIET_ZONE))
    .translate(QUIET_ZONE, QUIET_ZONE);
  for (let row = 0; row < modules.size; row++) {
    const bits = modules.data.subarray(
      row * modules.size,
      (row + 1) * modules.size,
    );
    for (const dark of bits.join('').matchAll(/1+/g)) {
      pdf.rect(dark.index, row, dark[0].length, 1);
    }
  }
  pdf.fill(BLACK).restore();
};

const drawFrame = (pdf: PDFKit.PDFDocument): void => {
  const outline = (): PDFKit.PDFDocument =>
    pdf.roundedRect(
      MARGIN,
      MARGIN,
      STICKER_WIDTH - 2 * MARGIN,
      STICKER_HEIGHT - 2 * MARGIN,
      CORNER,
    );
  pdf.save();
  outline().clip().rect(0, 0, STICKER_WIDTH, HEADER_END).fill(TEAL).restore();
  outline().lineWidth(0.6).stroke(TEAL);
};

/** Draws at the origin of a page whose unit is the millimetre. */
export const drawSticker = (
  pdf: PDFKit.PDFDocument,
  { code, name, town, direction }: Sticker,
  { network, publicUrl }: Branding,
): void => {
  const onTeal = { font: 'regular', colour: WHITE } as const;
  const onWhite = { font: 'regular', colour: BLACK } as const;
  const whereabouts = [town, direction && `› ${direction}`]
    .filter(Boolean)
    .join(' ');
  drawFrame(pdf);
  drawText(pdf, network, { ...onTeal, top: 8.5, height: 5, size: 3.6 });
  drawText(pdf, name, {
    ...onTeal,
    font: 'bold',
    top: 13.5,
    height: 19,
    size: 8,
  });
  drawText(pdf, whereabouts, { ...onTeal, top: 32.5, height: 7, size: 4.4 });
  drawQr(pdf, stickerModules(publicUrl, code));
  drawText(pdf, CODE_LABEL, { ...onWhite, top: 106.5, height: 4.5, size: 3.2 });
  drawText(pdf, code, {
    font: 'bold',
    colour: TEAL,
    top: 109.5,
    height: 15,
    size: 11.4,
  });
  drawText(pdf, INSTRUCTIONS.join('\n'), {
    ...onWhite,
    top: 124.5,
    height: 15,
    size: 3.8,
  });
};
