import type { brokerAccounts as ko } from '../ko/broker-accounts';

export const brokerAccounts: typeof ko = {
  title: 'Brokers',
  emptyTitle: 'Use more than one broker?',
  emptyMessage: "Record each apart, and average cost and tax agree with that broker's own.",
  add: 'Add a broker',
  editTitle: 'Edit account',
  entries: (count) => `${count} ${count === 1 ? 'entry' : 'entries'}`,
  filter: 'Account',
  all: 'All',
  broker: 'Broker',
  name: 'Name',
  nameHint: 'If you use one broker twice, name the two apart.',
  ria: 'Reshoring account (RIA)',
  riaDetail: 'Counts for the 2026 tax deduction.',
  problems: {
    noBroker: 'Choose a broker.',
    noName: 'Enter a name.',
    longName: (most) => `Up to ${most} characters.`,
    takenName: 'You already use this name.',
  },
  gone: 'This account has been deleted',
  deleteTitle: (name) => `Delete ${name}?`,
  deleteEntries: (count) => `Its entries (${count}) are deleted with it.`,
  hasTransfers: 'First delete the transfers to and from this account.',
};
