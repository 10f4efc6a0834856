import { Command } from 'commander';

import { readOwnerFile } from '../config/owner-file.js';
import {
  DATA_SETTINGS,
  readSettings,
  type DataSettings,
} from '../config/settings.js';
import { checkNoticesFile } from '../notices/notices-file.js';
import { loadRegion } from '../timetable/load-region.js';
import { findingsIn, listFindings, summaryOf } from './check-report.js';
import { inertText } from './inert-text.js';

const MAX_LISTED = 30;

const check = async (settings: DataSettings, limit: number): Promise<void> => {
  const { OWNER_FILE } = process.env;
  if (OWNER_FILE) await readOwnerFile(OWNER_FILE);
  const region = await loadRegion(settings);
  const today = region.timetable.zone.dayOf(Date.now() / 1000);
  const findings = findingsIn(region);
  if (settings.NOTICES_FILE) {
    const { problems, unknown } = await checkNoticesFile(
      settings.NOTICES_FILE,
      region,
    );
    findings['Unknown lines and stops in notices'] = unknown;
    findings['Notices that cannot be read'] = problems;
    if (problems.length > 0) process.exitCode = 1;
  }
  const lines = [...summaryOf(region, today), ...listFindings(findings, limit)];
  console.log(inertText(lines.join('\n')));
};

export const checkCommand = (): Command =>
  new Command('check')
    .description('report on the data files, and fail if one cannot be used')
    .option('--all', 'do not cut long lists short')
    .action(({ all }: { all?: boolean }) =>
      check(
        readSettings(process.env, DATA_SETTINGS),
        all ? Infinity : MAX_LISTED,
      ),
    );
