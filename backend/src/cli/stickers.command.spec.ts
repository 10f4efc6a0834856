import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { stickersCommand } from './stickers.command.js';

const LONG_NAME = 'POLÍGONO INDUSTRIAL (BIRIBILGUNEA/ROTONDA) '
  .repeat(9)
  .trim();

const feed = await new FeedBuilder()
  .stop('A', 0, 0, { stop_code: '0300', stop_name: LONG_NAME })
  .stop('B', 100, 0, { stop_code: '2' })
  .stop('C', 20_000, 0, { stop_code: '3' })
  .stop('D', 20_100, 0, { stop_code: '4' })
  .stop('E', 20_200, 0, { stop_code: '5' })
  .stop('twin-1', 200, 0, { stop_code: '9', stop_name: 'Frontón' })
  .stop('twin-2', 300, 0, { stop_code: '9', stop_name: 'Eliza' })
  .stop('unserved', 40_000, 0, { stop_code: '6' })
  .town('Güeñes', { point: [0, 0] })
  .trip('A 08:00, B 08:05, twin-1 08:10, twin-2 08:15')
  .trip('C 08:00, D 08:05, E 08:10', { line: 'L2' })
  .write();

afterAll(feed.remove);
afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

const print = async (
  args: string[],
  PUBLIC_URL = 'https://bus.example.org/',
) => {
  for (const [name, value] of Object.entries({
    ...feed.env,
    PUBLIC_URL,
    OWNER_FILE: '',
  })) {
    vi.stubEnv(name, value);
  }
  const log = vi.spyOn(console, 'log').mockReturnValue();
  const qr = vi.spyOn(QRCode, 'create');
  const text = vi.spyOn(PDFDocument.prototype, 'text');
  const out = join(feed.folder, 'stickers.pdf');
  await stickersCommand().parseAsync([...args, '--out', out], { from: 'user' });
  const firstArguments = (spy) => spy.mock.calls.map(([first]) => first);
  return {
    pages: (await readFile(out, 'latin1')).match(/\/Type \/Page\b/g).length,
    links: firstArguments(qr),
    texts: firstArguments(text),
    output: firstArguments(log),
  };
};

describe('owner stickers', () => {
  it('prints every served stop, four to a sheet, and lists those with no code', async () => {
    const { pages, links, output } = await print([]);
    expect([links.length, pages]).toEqual([5, 2]);
    expect(output.slice(0, 3)).toEqual([
      'No sticker, since the code is missing or shared (2):',
      '  twin-2  Eliza  Güeñes',
      '  twin-1  Frontón  Güeñes',
    ]);
  });

  it("puts a stop's link, code, town and name, however long, on one page", async () => {
    const { pages, links, texts } = await print(['0300', '--paper', 'a6']);
    expect(links).toEqual(['https://bus.example.org/?stop=0300']);
    expect(texts).toEqual(
      expect.arrayContaining(['0300', LONG_NAME, 'Güeñes › Eliza']),
    );
    expect(pages).toBe(1);
  });

  it.each([
    [
      ['--town', 'guenes'],
      ['2', '0300'],
    ],
    [
      ['--line', 'l2'],
      ['3', '4', '5'],
    ],
    [
      ['5,3', '3'],
      ['3', '5'],
    ],
  ])('takes %j for the codes %j', async (args, codes) => {
    const { links } = await print(args);
    expect(links.map((link) => new URL(link).searchParams.get('stop'))).toEqual(
      codes,
    );
  });

  it('refuses an unknown code', async () => {
    await expect(print(['77'])).rejects.toThrow('No stop has the code "77".');
  });

  it('needs the public address', async () => {
    await expect(print([], '')).rejects.toThrow('PUBLIC_URL is not set');
  });
});
