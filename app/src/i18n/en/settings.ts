import type { settings as ko } from '../ko/settings';

export const settings: typeof ko = {
  guestTitle: 'Sign in to keep your records safe',
  guestPitch: 'Your watchlist and trades are only on this device.',
  signIn: 'Sign in',
  changeNickname: 'Nickname',
  methods: {
    email: 'Signed in by email',
    apple: 'Signed in with Apple',
    google: 'Signed in with Google',
  },
  userId: 'User ID',
  mergeGuestData: 'Merge records from before sign-in',

  display: 'Display',
  defaultCurrency: 'Default currency',
  language: 'Language',
  languages: { system: 'Device', ko: '한국어', en: 'English' },
  theme: 'Theme',
  themes: { system: 'Device', light: 'Light', dark: 'Dark' },
  changeColors: 'Up and down colours',
  changeColorChoices: { redUp: 'Red, blue', greenUp: 'Green, red' },
  hideAmounts: 'Hide amounts',
  hideAmountsHint: 'Masks what your holdings are worth.',

  records: 'Your records',
  brokerAccounts: 'Broker accounts',
  importing: 'Import trades',
  exporting: 'Export',

  about: 'About',
  attribution: 'Data attribution',
  legal: {
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    'account-deletion': 'How deletion works',
  },
  version: 'Version',

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your records leave this device but stay in your account, for when you sign in again.',
  signedOut: 'Signed out',
  copyNotErased: 'You are signed out, but the records on this device could not be erased.',
  unsentTitle: (count) =>
    `${count} ${count === '1' ? 'change is' : 'changes are'} not in your account yet`,
  unsentMessage: 'Keep them on this device, and they can be saved when you next sign in.',
  keepAndSignOut: 'Keep them and sign out',
  discardAndSignOut: 'Discard them and sign out',

  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'Your profile, watchlist and trades are erased from the server and this device, for good. Your chat messages stay, as from “Deleted user”. Export what you need first.',
  deleted: 'Your account was deleted',
  deleteFailed: 'Could not delete your account. Check your connection and try again.',

  sources: {
    quotes: 'Quotes, charts, dividends and splits',
    providers: {
      sample: 'Sample data. These are not real prices.',
      yahoo: 'Yahoo Finance. Futures are 10 minutes late.',
      alpaca: 'Alpaca. Live prices reflect trades on the IEX exchange only.',
    },
    unknownProvider: 'Shown once the server can be reached.',
    rates: 'Exchange rates for tax',
    ratesSource:
      'The base rate from the Bank of Korea’s ECOS. Without it, an estimate from European Central Bank rates, marked as such.',
    symbols: 'Company names',
    symbolsSource: 'The Nasdaq Trader symbol directory, and Korea Investment & Securities',
    news: 'News',
    newsSource:
      'Each article belongs to the publisher it names. Korean headlines and summaries are machine translations.',
    design: 'Type and icons',
    designSource: 'Pretendard (SIL OFL 1.1), Lucide (ISC), Font Awesome Free (CC BY 4.0)',
    disclaimer:
      'Everything here is for information, and may be late or wrong. It is not investment advice.',
  },
};
