import { dirname } from 'node:path';

/** The checkout or the installed package, found by the package's own name. */
export const packageRoot = dirname(require.resolve('target-analysis/package.json'));
