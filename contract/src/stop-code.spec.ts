import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readStopCode, stopLink } from './stop-code.js';

describe('readStopCode', () => {
  it.each([
    ['7', '7'],
    [' 000300\n', '000300'],
    ['https://bus.example/?stop=1243', '1243'],
    ['HTTPS://BUS.EXAMPLE/?STOP=1243', '1243'],
    ['http://other.example/a?lang=eu&stop=A%2012#top', 'A 12'],
    ['badator://?stop=9', '9'],
  ])('reads %j as %j', (payload, code) => {
    expect(readStopCode(payload)).toBe(code);
  });

  it.each([
    '',
    '1234567',
    '12a',
    'stop=12',
    'WIFI:S:home;T:WPA;;',
    'https://bus.example/',
    'https://bus.example/?stop=',
    'https://bus.example/?busstop=12',
    'https://bus.example/#?stop=12',
    'https://bus.example/?stop=..',
    'https://bus.example/?stop=%00',
    'https://bus.example/?stop=%E0%A4%A',
    'https://bus.example/?stop=\ud800',
  ])('refuses %j', (payload) => {
    expect(readStopCode(payload)).toBeNull();
  });

  it('gives null or a code that a request can carry, whatever the payload', () => {
    const prefix = fc.constantFrom(
      '',
      'https://',
      'https://bus.example/?stop=',
      'a://?stop=%',
    );
    fc.assert(
      fc.property(prefix, fc.string({ unit: 'binary' }), (start, rest) => {
        const code = readStopCode(start + rest);
        return code === null || encodeURIComponent(code).length > 0;
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('reads back the code of any sticker', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\w[\w &#+%/:ñ-]{0,12}\w$/), (code) => {
        expect(readStopCode(stopLink('https://bus.example/', code))).toBe(code);
      }),
      { seed: 1 },
    );
  });
});
