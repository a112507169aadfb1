import type { brokerAccounts as ko } from '../ko/broker-accounts';

export const brokerAccounts: typeof ko = {};
