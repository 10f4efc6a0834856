import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readCsv } from './csv.js';

/** Each row as `[line, id, name]`. */
const read = async (content: string | Buffer, chunkSize = 65_536) => {
  const bytes = Buffer.from(content);
  const chunks = [];
  for (let at = 0; at < bytes.length; at += chunkSize) {
    chunks.push(bytes.subarray(at, at + chunkSize));
  }
  const rows: unknown[][] = [];
  await readCsv(
    { name: 'a.csv', open: () => Readable.from(chunks) },
    ['id', 'name'],
    (row) =>
      rows.push(
        row.overflows ? [row.line] : [row.line, row.get('id'), row.get('name')],
      ),
  );
  return rows;
};

const values = (rows: unknown[][]) => rows.map((row) => row.slice(1));

describe('readCsv', () => {
  it.each([
    ['a byte order mark', '\uFEFFid,name\n1,Güeñes\n2,Ea\n'],
    [
      'a mark before quoted headings',
      '\uFEFF"id","name"\n"1","Güeñes"\n"2","Ea"',
    ],
    ['mixed line ends', 'id,name\r\n1,Güeñes\r2,Ea\n'],
    ['padded fields', ' id , name \n 1 ,  "Güeñes" \n2\t, Ea\n'],
    ['unknown and reordered columns', 'x,name,id\n,Güeñes,1\n,Ea,2\n'],
    ['headings in another case', 'ID,Name\n1,Güeñes\n2,Ea\n'],
    ['semicolons', 'sep=;\nid;name\n1;Güeñes\n2;Ea\n'],
    ['tabs', 'id\tname\n1\tGüeñes\n2\t"Ea"\n'],
    ['empty rows', '\nid,name\n\n1,Güeñes\n,\n  \n2,Ea\n\n'],
    ['a title', 'The 12" list, by name\n,\nid,name\n1,Güeñes\n2,Ea\n'],
    ['a separator after every row', 'id,name\n1,Güeñes,\n2,Ea,\n'],
  ])('reads a file with %s like a clean one', async (_, text) => {
    expect(values(await read(text))).toEqual([
      ['1', 'Güeñes'],
      ['2', 'Ea'],
    ]);
  });

  it('counts titles, empty lines and quoted line ends in line numbers', async () => {
    const rows = await read('Title\r\nid,name\r\n\r\n1,"a\r\nb"\r\n2,c');
    expect(rows).toEqual([
      [4, '1', 'a\r\nb'],
      [6, '2', 'c'],
    ]);
  });

  it('marks a row whose values may have shifted', async () => {
    expect(await read('id,name,x\n1,a,\n2,b, c,\n')).toEqual([
      [2, '1', 'a'],
      [3],
    ]);
  });

  it.each([
    ['id,nom\n1,a\n', 'line 1: the header has no column named name'],
    ['id,name\n1,a\n2,"b\n3,c\n', 'line 3: a quotation mark is opened'],
    ['id,name\n1,"a\n2,b\n3,"c"\n', 'line 2: a quotation mark is opened'],
    [`id,name\n1,${'a'.repeat(1e6)}`, 'line 2: the row is over 256 kB'],
    [
      Buffer.from(`id,name\n${'1,a\n'.repeat(50_000)}2,ñ\n`, 'latin1'),
      'line 50002: not UTF-8',
    ],
    [Buffer.from('\uFEFFid,name\n1,a\n', 'utf16le'), 'line 1: not UTF-8'],
  ])(
    'refuses broken file %# with its name, line and cause',
    async (content, message) => {
      await expect(read(content)).rejects.toThrow(`a.csv ${message}`);
    },
  );

  it('gives back what was written, however the bytes are cut', async () => {
    const field = fc
      .string({ unit: fc.constantFrom(...'añ€,;"\n\r ') })
      .map((text) => `<${text}>`);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(field, field)),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.integer({ min: 1, max: 40 }),
        async (rows, lineEnd, chunkSize) => {
          const text = stringify([['id', 'name'], ...rows], {
            record_delimiter: lineEnd,
            quoted_match: /[\r\n]/,
          });
          const inPieces = await read(text, chunkSize);
          expect(values(inPieces)).toEqual(rows);
          expect(inPieces).toEqual(await read(text));
        },
      ),
      { seed: 1 },
    );
  });
});

describe('separators at the end of a row', () => {
  it('are passed over', async () => {
    expect(await read('id,name\n1,Ea\n2,Bakio,\n3,Sopela,,\n')).toEqual([
      [2, '1', 'Ea'],
      [3, '2', 'Bakio'],
      [4, '3', 'Sopela'],
    ]);
  });

  it('mark the row when they may be an empty last column, pushed along', async () => {
    expect(await read('id,name,note\n1,Ea,\n2,Bakio, beach,\n')).toEqual([
      [2, '1', 'Ea'],
      [3],
    ]);
  });
});
