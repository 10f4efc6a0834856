import { stopLink } from '@badator/contract';
import QRCode, { type BitMatrix } from 'qrcode';

/** A quarter of the code may be scratched or covered, as happens at a stop. */
const OPTIONS = { errorCorrectionLevel: 'Q' } as const;

/** The blank border that a reader needs, in modules. */
export const QUIET_ZONE = 4;

export const stickerModules = (publicUrl: string, code: string): BitMatrix =>
  QRCode.create(stopLink(publicUrl, code), OPTIONS).modules;

/** The sticker's QR code alone, `width` pixels square. */
export const stickerPng = (
  publicUrl: string,
  code: string,
  width = 480,
): Promise<Buffer> =>
  QRCode.toBuffer(stopLink(publicUrl, code), {
    ...OPTIONS,
    margin: QUIET_ZONE,
    width,
  });
