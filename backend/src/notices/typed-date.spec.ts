import { describe, expect, it } from 'vitest';

import { Zone } from '../timetable/zone.js';
import { readTypedDate } from './typed-date.js';

const zone = new Zone('Europe/Madrid');
const read = (text: string) =>
  Object.values(readTypedDate(text, zone)).map((time) => zone.format(time));

describe('a typed date', () => {
  it.each([
    '2027-03-28',
    '2027/3/28',
    '20270328',
    '28/03/2027',
    '28-3-2027',
    '3/28/2027',
    '28.03.2027',
    '28 March 2027',
    '28-MAR-2027',
    'Sunday, March 28th, 2027',
    'domingo 28 de marzo de 2027',
    '2027ko martxoaren 28a',
  ])('%s spans that whole local day, however long', (text) => {
    expect(read(text)).toEqual([
      '2027-03-28T00:00:00+01:00',
      '2027-03-29T00:00:00+02:00',
    ]);
  });

  it.each([
    '2027-07-06 20:30',
    '2027-07-06T20:30:00',
    '2027-07-06T18:30:00.000Z',
    '2027-07-06 19:30 +01:00',
    '2027-07-06T13:00-0530',
    '6.7.2027 20:30',
    '2027-07-06 20.30 h',
    'July 6, 2027 8:30 PM',
    'martes, 6 de julio de 2027 a las 20:30',
  ])('%s is an instant', (text) => {
    expect(read(text)).toEqual(Array(2).fill('2027-07-06T20:30:00+02:00'));
  });

  it.each([
    ['2027-07-06 24:00', '2027-07-07T00:00:00+02:00'],
    ['2027-07-06 12 am', '2027-07-06T00:00:00+02:00'],
    ['07/07/2027', '2027-07-07T00:00:00+02:00'],
  ])('%s starts at %s', (text, time) => {
    expect(read(text)[0]).toBe(time);
  });

  it('is refused when day and month could be swapped', () => {
    expect(() => read('04/03/2027')).toThrow(
      '"04/03/2027" could have the day or the month first',
    );
  });

  it.each([
    'tomorrow',
    '2027-02-30',
    '2027-13-01',
    '28/03/27',
    'March 2027',
    '2027-03-28 25:00',
    '2027-03-28 08:75',
    '2027-03-28 08:00 EST',
    '1-5 March 2027',
  ])('%s is refused', (text) => {
    expect(() => read(text)).toThrow('is not a date');
  });
});
