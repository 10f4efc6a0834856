import { getLocales } from 'expo-localization';

import { deviceLanguage } from '.';
import * as texts from './texts';

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );

/** A singular may spell its number out, so `count` is no part of its shape. */
const shapeOf = (tree) =>
  Object.fromEntries(
    flatten(tree).map(([key, text]) => [
      key,
      {
        isBlank: text.trim() === '',
        values: (text.match(/{{.+?}}/g) ?? [])
          .filter((value) => value !== '{{count}}' || !key.endsWith('_one'))
          .sort(),
      },
    ]),
  );

it.each(Object.entries(texts))(
  '%s has the same keys and values in all three languages',
  (_area, { en, es, eu }) => {
    expect(shapeOf(es)).toEqual(shapeOf(en));
    expect(shapeOf(eu)).toEqual(shapeOf(en));
  },
);

it('registers every file of texts', () => {
  const files = require('node:fs').readdirSync(`${__dirname}/texts`);
  expect(
    [...Object.keys(texts), 'index'].map((area) => `${area}.ts`).sort(),
  ).toEqual(files.sort());
});

it.each([
  [['fr', 'eu', 'en'], 'eu'],
  [['en'], 'en'],
  [['de'], 'es'],
])('starts a device that prefers %j in %s', (codes, language) => {
  getLocales.mockReturnValueOnce(
    codes.map((languageCode) => ({ languageCode })),
  );
  expect(deviceLanguage()).toBe(language);
});
