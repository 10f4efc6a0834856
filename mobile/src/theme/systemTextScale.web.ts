import { useSyncExternalStore } from 'react';

const DEFAULT_FONT_PIXELS = 16;

/** React Native sizes text in pixels, which a browser's font size leaves alone. */
export const SYSTEM_SCALES_TEXT = false;

const readScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_FONT_PIXELS;

/** No event tells of a new font size, but a box one rem wide changes with it. */
const watchScale = (onChange: () => void): (() => void) => {
  const ruler = document.createElement('div');
  ruler.style.position = 'absolute';
  ruler.style.width = '1rem';
  document.body.append(ruler);
  const observer = new ResizeObserver(onChange);
  observer.observe(ruler);
  return () => {
    observer.disconnect();
    ruler.remove();
  };
};

export const useSystemTextScale = (): number =>
  useSyncExternalStore(watchScale, readScale);
