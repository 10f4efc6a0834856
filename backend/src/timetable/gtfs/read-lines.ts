import type { Line } from '@badator/contract';

import { parseCount, tidy } from '../values.js';
import type { Feed } from './feed.js';

const byNumber = new Intl.Collator('en', { numeric: true });

const colourOr = (text: string, fallback: string): string => {
  const digits = /^#?([\da-f]{6})$/i.exec(text)?.[1];
  return digits ? `#${digits.toUpperCase()}` : fallback;
};

/** In the feed's `route_sort_order`, then by code, with 9 before 10. */
export const readLines = async (feed: Feed): Promise<Line[]> => {
  const lines = new Map<string, { line: Line; order: number }>();
  await feed.read('routes.txt', ['route_id'], (row) => {
    const id = feed.newId(row, 'route_id', lines);
    if (!id) return;
    const name = tidy(row.get('route_long_name'));
    const code = tidy(row.get('route_short_name')) || name || id;
    const order = parseCount(row.get('route_sort_order'));
    lines.set(id, {
      line: {
        id,
        code,
        name: name || code,
        colour: colourOr(row.get('route_color'), '#FFFFFF'),
        textColour: colourOr(row.get('route_text_color'), '#000000'),
      },
      order: order < 0 ? Number.MAX_SAFE_INTEGER : order,
    });
  });
  return [...lines.values()]
    .sort(
      (a, b) => a.order - b.order || byNumber.compare(a.line.code, b.line.code),
    )
    .map(({ line }) => line);
};
