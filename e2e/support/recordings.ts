import { existsSync } from 'node:fs';
import { RECORDINGS } from '../../scripts/paths';

export { RECORDINGS };
export const HAS_RECORDINGS = existsSync(RECORDINGS);
