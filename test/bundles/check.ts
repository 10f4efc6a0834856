// Run after `npm run bundle -w mobile`, which writes the bundles and their source maps.
import { join } from 'node:path';

import { bundleProblems } from './problems.js';

const problems = bundleProblems(
  join(import.meta.dirname, '../../mobile/.expo/bundles'),
);
for (const problem of problems) console.error(problem);
if (problems.length > 0) process.exit(1);
console.log('No production bundle holds anything from dev/, test/ or bench/.');
