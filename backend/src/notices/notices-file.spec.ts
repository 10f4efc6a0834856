import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { checkNoticesFile, parseNoticesFile } from './notices-file.js';

const region = await new FeedBuilder()
  .stop('north', 0, 0, { stop_code: '0300' })
  .stop('south', 900, 0, { stop_code: '41' })
  .line('12', { route_short_name: 'A3247' })
  .line('13', { route_short_name: 'N1' })
  .line('14', { route_short_name: '13' })
  .trip('north 07:00, south 07:10', { line: '14' })
  .trip('north 08:00, south 08:10', { line: '12' })
  .trip('north 09:00, south 09:10', { line: '13' })
  .load();

const parse = (text: string) =>
  parseNoticesFile('notices.yaml', Buffer.from(text), region);

const CLEAN = `- category: incident
  title: { es: Obras }
  lineIds: ['12']
  stopIds: [north, south]
  validFrom: 2027-03-25
`;

describe('the notices file', () => {
  it('fills every language, Spanish first', () => {
    const [notice] = parse(
      '- { category: fare, title: { es: Tarifas, en: Fares }, body: { eu: Berria } }',
    ).notices;
    expect(notice.title).toEqual({ es: 'Tarifas', eu: 'Tarifas', en: 'Fares' });
    expect(notice.body).toEqual({ es: 'Berria', eu: 'Berria', en: 'Berria' });
  });

  it.each([
    ['a line code in lower case', CLEAN.replace("['12']", 'a3247')],
    ['unquoted stop codes', CLEAN.replace('north, south', '0300, 41')],
    ['other leading zeros', CLEAN.replace('north, south', '300, 0041')],
    ['a list without brackets', CLEAN.replace('[north, south]', 'NORTH; 41')],
    [
      'other letter case',
      CLEAN.replace('category: incident', 'Category: INCIDENT')
        .replace('es:', 'ES:')
        .replace('validFrom', 'valid_from'),
    ],
    ['one text for all languages', CLEAN.replace('{ es: Obras }', 'Obras')],
    ['another date spelling', CLEAN.replace('2027-03-25', '25/03/2027')],
    [
      'blank fields and entries',
      `${CLEAN}  validTo: null\n  body:\n  id: ~\n\n-\n`,
    ],
    ['a heading', `Notices:\n${CLEAN}`],
    ['a byte order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ])('reads the same with %s', (_, text) => {
    expect(parse(text)).toMatchObject({
      notices: [parse(CLEAN).notices[0]],
      problems: [],
      unknown: [],
    });
  });

  it.each([
    [
      CLEAN.replace('incident', 'works'),
      'line 1: category must be one of incident, special, fare, alert',
    ],
    [CLEAN.replace('{ es: Obras }', ''), 'line 2: title must be given'],
    [
      CLEAN.replace('es:', 'fr:'),
      'line 2: fr is not one of the fields es, eu, en',
    ],
    [
      CLEAN.replace('2027-03-25', '04/03/2027'),
      'line 5: validFrom "04/03/2027" could have',
    ],
    [
      `${CLEAN}  validUntil: 2027-04-01`,
      'line 6: validUntil is not one of the fields',
    ],
    [
      `${CLEAN}  validTo: 2027-03-24`,
      'line 6: validTo must be after validFrom',
    ],
    [
      `${CLEAN}  id: a\n${CLEAN}  id: a`,
      'line 12: id "a" belongs to an earlier notice',
    ],
    [`${CLEAN}- Obras`, 'line 6: must have fields'],
  ])('names the line of problem %#', (text, problem) => {
    expect(parse(text).problems).toEqual([
      expect.stringContaining(`notices.yaml ${problem}`),
    ]);
  });

  it('lists unknown lines and stops, and keeps the notice to them', () => {
    const file = parse(
      CLEAN.replace("'12'", "'12', A9").replace('north, south', '77'),
    );
    expect(file.unknown).toEqual([
      'notices.yaml line 3: lineIds names "A9", which is unknown to the timetable',
      'notices.yaml line 4: stopIds names "77", which is unknown to the timetable',
    ]);
    expect(file.notices).toMatchObject([
      { lineIds: ['12', 'A9'], stopIds: ['77'], wholeLineIds: [] },
    ]);
  });

  it("tells a line's id from another's code, and warns of the doubt", () => {
    expect(parse(CLEAN.replace("'12'", '13'))).toMatchObject({
      notices: [{ lineIds: ['13'] }],
      unknown: [expect.stringMatching(/line 3: .* also the code of "14"/)],
    });
    expect(
      parse(CLEAN.replace("lineIds: ['12']", 'lines: [13]')),
    ).toMatchObject({
      notices: [{ lineIds: ['14'] }],
      unknown: [],
    });
  });

  it.each(['', '# None today\n', '[]'])('takes %j for no notices', (text) => {
    expect(parse(text)).toMatchObject({ notices: [], problems: [] });
  });

  it('reports a file that is not there', async () => {
    const { problems } = await checkNoticesFile('no-such-notices.yaml', region);
    expect(problems).toEqual([
      expect.stringContaining('no-such-notices.yaml cannot be read'),
    ]);
  });
});
