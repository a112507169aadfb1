import type { Feature } from '../../navigation';
import { AccountFormScreen } from './AccountFormScreen';
import { AccountsScreen } from './AccountsScreen';

export const brokerAccounts: Feature = {
  screens: {
    BrokerAccounts: { path: 'brokers', component: AccountsScreen },
    BrokerAccountForm: { path: 'broker', component: AccountFormScreen },
  },
};
