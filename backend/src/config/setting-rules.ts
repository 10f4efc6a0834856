import { isIP } from 'node:net';
import { isSecureUrl } from '../common/secure-fetch.js';
import { isRemote } from '../common/source.js';

export const listOf = (text: string): string[] =>
  text.split(/[\s,;]+/).filter(Boolean);

const urlWithoutLogin = (text: string): URL | undefined => {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  return url?.username || url?.password ? undefined : url;
};

export const isSource = (text: string): boolean => {
  if (!isRemote(text)) return true;
  const url = urlWithoutLogin(text);
  return url !== undefined && isSecureUrl(url);
};

export const isPublicUrl = (text: string): boolean =>
  /^https:\/\/[^?#\s]+$/i.test(text) && urlWithoutLogin(text) !== undefined;

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** `/0` is refused: it would let any client choose its own address. */
const isAddressRange = (text: string): boolean => {
  const [, address = '', bits = 1] = /^([^/%]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const width = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return Number(bits) >= 1 && Number(bits) <= width;
};

export const isProxyList = (text: string): boolean =>
  listOf(text).length > 0 &&
  listOf(text).every(
    (entry) => NAMED_RANGES.includes(entry) || isAddressRange(entry),
  );

export const isFingerprintList = (text: string): boolean =>
  listOf(text).every((entry) => /^([\da-f]{2}:?){32}$/i.test(entry));
