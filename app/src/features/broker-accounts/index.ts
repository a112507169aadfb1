import type { Feature } from '../../navigation';

export const brokerAccounts: Feature = {};
