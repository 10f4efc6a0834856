import type { Line } from '@badator/contract';

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The lines whose code or name holds every word typed, whatever its case or accents. */
export const matchLines = (lines: readonly Line[], typed: string): Line[] => {
  const words = fold(typed).split(/[\s.,;/()–-]+/);
  return lines.filter(({ code, name }) => {
    const text = fold(`${code} ${name}`);
    return words.every((word) => text.includes(word));
  });
};
