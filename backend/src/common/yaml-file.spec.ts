import { describe, expect, it } from 'vitest';
import { YamlFile } from './yaml-file.js';

const CLEAN = '- id: one\n  title: Fares go up\n  price: 2\u00a0€\n';

const read = (text: string) => new YamlFile('list.yaml', Buffer.from(text));

describe('YamlFile', () => {
  it.each([
    ['a byte order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['lone CRs', CLEAN.replaceAll('\n', '\r')],
    ['no-break spaces in its layout', CLEAN.replace(/(?<![a-z]) /g, '\u00a0')],
  ])('reads a file with %s like a clean one', (_name, text) => {
    expect(read(text).content).toEqual([
      { id: 'one', title: 'Fares go up', price: '2\u00a0€' },
    ]);
  });

  it.each([
    ['\ttitle: Fares', /line 2: indent with spaces, not tabs/],
    ['  title: Line 3: diverted', /line 2: .*needs quotes/],
    ['  title: *Important*', /line 2: .*needs quotes/],
    ['  id: two', /line 2: Map keys must be unique$/],
  ])('names the line and the cause of %j', (line, message) => {
    expect(() => read(`- id: one\n${line}\n`)).toThrow(message);
  });

  it("places a value on its line, and a missing one on its parent's", () => {
    expect(read(CLEAN).describe([0, 'price'], 'bad')).toBe(
      'list.yaml line 3: bad',
    );
    expect(read(CLEAN).describe([0, 'body'], 'bad')).toBe(
      'list.yaml line 1: bad',
    );
  });
});
