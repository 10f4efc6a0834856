import { describe, expect, it } from 'vitest';

import { inLanguage } from './language.js';
import { affectsStop, isActive, linesWithIncident } from './notices.js';

const day = (date) => `2027-05-${date}T00:00:00+02:00`;
const on = (date) => Date.parse(day(date));
const notice = (fields) => ({
  category: 'incident',
  lineIds: [],
  stopIds: [],
  validFrom: day(10),
  ...fields,
});

describe('notice rules', () => {
  it('is active from its start until just before its end', () => {
    const works = notice({ validTo: day(12) });
    expect(
      [on(10) - 1, on(10), on(12) - 1, on(12)].map((now) =>
        isActive(works, now),
      ),
    ).toEqual([false, true, true, false]);
  });

  it('is not active between its periods', () => {
    const weekends = notice({
      periods: [
        { validFrom: day(10), validTo: day(12) },
        { validFrom: day(17) },
      ],
    });
    expect([11, 14, 18].map((date) => isActive(weekends, on(date)))).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('marks the lines of active incidents only', () => {
    const notices = [
      notice({ lineIds: ['active'] }),
      notice({ lineIds: ['future'], validFrom: day(20) }),
      notice({ lineIds: ['fare'], category: 'fare' }),
    ];
    expect([...linesWithIncident(notices, on(11))]).toEqual(['active']);
  });

  it('shows a notice about one stop of a line at that stop alone', () => {
    const local = notice({ lineIds: ['1'], stopIds: ['A'] });
    expect(affectsStop(local, 'A', ['1'])).toBe(true);
    expect(affectsStop(local, 'B', ['1'])).toBe(false);
    expect(affectsStop(notice({ lineIds: ['1'] }), 'B', ['1'])).toBe(true);
  });

  it('falls back to Spanish, then to any language', () => {
    expect(inLanguage({ es: 'Obras', eu: ' ', en: 'Works' }, 'eu')).toBe(
      'Obras',
    );
    expect(inLanguage({ en: 'Works' }, 'eu')).toBe('Works');
  });
});
