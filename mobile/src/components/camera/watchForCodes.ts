import { preloaded } from '@/utils/preloaded';

/** Enough to read a sticker at arm's length, and quick on a slow phone. */
const MAX_SIDE = 640;
const PAUSE_MS = 80;

const loadDecoder = preloaded(() => import('jsqr'));

interface Watch {
  signal: AbortSignal;
  onStarted: () => void;
  onPayload: (payload: string) => void;
}

/** The square in the middle of the picture, where the viewfinder has its frame. */
const middleOf = (
  video: HTMLVideoElement,
  context: CanvasRenderingContext2D,
): ImageData => {
  const crop = Math.min(video.videoWidth, video.videoHeight);
  const left = (video.videoWidth - crop) / 2;
  const top = (video.videoHeight - crop) / 2;
  const side = Math.min(crop, MAX_SIDE);
  context.drawImage(video, left, top, crop, crop, 0, 0, side, side);
  return context.getImageData(0, 0, side, side);
};

/** Reads QR codes from a video, on the page, until `signal` aborts. */
export const watchForCodes = async (
  video: HTMLVideoElement,
  { signal, onStarted, onPayload }: Watch,
): Promise<void> => {
  const [{ default: decode }] = await Promise.all([
    loadDecoder(),
    video.play(),
  ]);
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = MAX_SIDE;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas to read from.');

  onStarted();
  while (!signal.aborted) {
    const { data, width, height } = middleOf(video, context);
    const payload = decode(data, width, height)?.data;
    // The decoder sometimes finds an empty code in plain noise.
    if (payload) onPayload(payload);
    await new Promise((resume) => setTimeout(resume, PAUSE_MS));
  }
};
