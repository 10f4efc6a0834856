/** Control characters but the line feed and tab, and the marks that reorder a line. */
const ACTIVE_CHARACTER = /(?![\n\t])[\p{Cc}\p{Bidi_Control}]/gu;

const spelledOut = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Text that a terminal shows and cannot act on. */
export const inertText = (text: string): string =>
  text.replaceAll('\r\n', '\n').replace(ACTIVE_CHARACTER, spelledOut);
