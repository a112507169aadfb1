import type { sync as ko } from '../ko/sync';

export const sync: typeof ko = {
  storeFailed: 'Could not save on this device. Check its free space and try again.',
  cannotOpenTitle: 'Your saved records could not be opened',
  cannotOpen: 'Nothing was erased. Check the free space, and that the app is up to date.',
  blockedTitle: 'Sync has paused',
  blocked: 'This device cannot save. Sync goes on once you free some space.',
  progress: { down: 'Downloading your records', up: 'Saving your records to your account' },

  setAsideCount: (count) =>
    count === '1' ? '1 edit was not applied' : `${count} edits were not applied`,
  review: 'Review',
  reviewTitle: 'Edits not applied',
  more: (count) => `${count} more`,
  useThis: 'Apply this',
  discard: 'Discard',
  discardAll: 'Discard all',
  discardAllTitle: 'Discard them all?',
  discardAllMessage: 'These edits cannot be shown again. Your current records stay as they are.',
  reasons: {
    superseded: 'This record was also changed on another device, and the other version stands.',
    invalid_record:
      'The server cannot accept this. Check its dates and numbers, and enter it again.',
    watchlist_full: 'Your watchlist is full. Remove another stock, then apply this.',
    ledger_full: 'Your account holds as many records as it can.',
    documents_full: 'Your account has no room for more settings.',
  },
  refused: 'The server did not accept this edit.',

  deletion: (subject) => `Delete: ${subject}`,
  currently: (value) => `Now ${value ?? 'empty'}`,
  deletedNow: 'The record is now deleted.',
  watchlist: (symbol) => `${symbol} on the watchlist`,
  documents: {
    account: 'Broker account',
    tax: 'Tax setting',
    dividend: 'Dividend setting',
    import: 'Import setting',
  },
  otherDocument: 'Setting',
  note: 'Note',
};
