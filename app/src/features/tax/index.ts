import type { Feature } from '../../navigation';
import { ReferenceData } from '../../state/ledger';

export const tax: Feature = { Background: ReferenceData };
