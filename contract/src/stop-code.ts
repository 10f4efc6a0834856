import { MAX_ID_LENGTH } from './places.js';

/**
 * How a request names a stop. A code is what riders scan or type. An id
 * (`/stops/{id}?by=id`) is exact, and cannot be taken for another stop's code.
 */
export type StopRef = { code: string } | { id: string };

const MAX_PAYLOAD_LENGTH = 4096;
// Read by pattern, since React Native's URL class parses differently from Node's.
const URL_QUERY = /^[a-z][a-z\d+.-]*:\/\/[^\s?#]*\?([^#]*)/i;
const STOP_PARAMETER = /(?:^|&)stop=([^&]*)/i;
// Nothing but dots would be read as a step in a request's path.
// eslint-disable-next-line no-control-regex
const UNUSABLE_CODE = /^\.*$|[\x00-\x1f\x7f]/;

export const isBareStopCode = (text: string): boolean => /^\d{1,6}$/.test(text);

const decodeParameter = (value: string): string => {
  try {
    const text = decodeURIComponent(value.replace(/\+/g, ' ')).trim();
    // Throws on half a surrogate pair, which no request could carry.
    encodeURIComponent(text);
    return text;
  } catch {
    return '';
  }
};

/**
 * The stop code in a scanned payload, a typed code or a link: a URL's `stop`
 * parameter, or 1 to 6 digits alone. Null for anything else.
 */
export const readStopCode = (payload: string): string | null => {
  if (payload.length > MAX_PAYLOAD_LENGTH) return null;
  const text = payload.trim();
  if (isBareStopCode(text)) return text;

  const query = URL_QUERY.exec(text)?.[1] ?? '';
  const code = decodeParameter(STOP_PARAMETER.exec(query)?.[1] ?? '');
  return code.length > MAX_ID_LENGTH || UNUSABLE_CODE.test(code) ? null : code;
};

/** What a stop's sticker holds. */
export const stopLink = (publicUrl: string, code: string): string =>
  `${publicUrl.replace(/\/$/, '')}/?stop=${encodeURIComponent(code)}`;
