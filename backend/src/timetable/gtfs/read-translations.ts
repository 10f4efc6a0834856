import { addTo } from '../collections.js';
import { tidy } from '../values.js';
import type { Feed } from './feed.js';

type StopNames = (stopId: string, name: string) => string[];

/** Gives a stop's translated names. Older feeds key them by `trans_id`, the name itself. */
export const readStopTranslations = async (feed: Feed): Promise<StopNames> => {
  const byId = new Map<string, string[]>();
  const byName = new Map<string, string[]>();
  await feed.read('translations.txt', ['translation'], (row) => {
    const translation = tidy(row.get('translation'));
    const isStopName =
      row.get('table_name') === 'stops' &&
      row.get('field_name') === 'stop_name';
    const id = isStopName && row.get('record_id');
    const name = row.get(isStopName ? 'field_value' : 'trans_id');
    if (id) addTo(byId, id, translation);
    else if (name) addTo(byName, tidy(name), translation);
  });
  return (stopId, name) => [
    ...new Set([...(byId.get(stopId) ?? []), ...(byName.get(name) ?? [])]),
  ];
};
