import { expect, it } from 'vitest';

import { FeedBuilder } from '../../../../test/support/feed-builder.js';

const HEADER = 'LON,LAT,NUMBER,STREET,CITY\n';
const load = (text: string) =>
  new FeedBuilder()
    .trip('A 08:00, B 08:10')
    .edit('addresses.csv', () => text)
    .load();

it.each([
  ['as published', `${HEADER}-2.9,43.25,7,Nagusia,Ea\n`],
  [
    'from a Spanish spreadsheet',
    'Callejero 2027;;;;\r\n;;;;\r\nLon;Lat;Number;Street;City\r\n-2,9;43,25;7;Nagusia;Ea\r\n',
  ],
  ['with quoted decimal commas', `${HEADER}"-2,9","43,25",7,Nagusia,Ea\n`],
  ['with numbers saved as decimals', `${HEADER}-2.900,43.250,7.0,Nagusia,Ea\n`],
])('reads addresses %s', async (_, text) => {
  expect((await load(text)).streets).toMatchObject([
    {
      name: 'Nagusia',
      city: 'Ea',
      numbers: ['7'],
      lats: [43.25],
      lons: [-2.9],
    },
  ]);
});

it('skips a bad row and names its line', async () => {
  const { streets, report } = await load(
    `${HEADER}-2.9,43.25,7,Nagusia,Ea\n-2.9,,9,NAGUSIA,EA\n-2.9,43.26,11,NAGUSIA,EA\n`,
  );
  expect(streets).toMatchObject([{ numbers: ['7', '11'] }]);
  expect(report.describe().join()).toMatch(
    /LON and LAT are not degrees.*line 3/,
  );
});

it.each([
  ['43.25,-2.9,7,Nagusia,Ea', 'are LON and LAT swapped?'],
  ['505000,4790000,7,Nagusia,Ea', 'LON and LAT are not degrees'],
  ['-2,9,43,25,7,Nagusia,Ea', 'more fields than the header'],
])('refuses a file of rows like %s', async (row, cause) => {
  await expect(load(HEADER + row)).rejects.toThrow(cause);
});
