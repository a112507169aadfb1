import { brokerAccounts } from '../features/broker-accounts';
import { chat } from '../features/chat';
import { dividends } from '../features/dividends';
import { entryForm } from '../features/entry-form';
import { files } from '../features/files';
import { history } from '../features/history';
import { market } from '../features/market';
import { news } from '../features/news';
import { portfolio } from '../features/portfolio';
import { quote } from '../features/quote';
import { search } from '../features/search';
import { settings } from '../features/settings';
import { signIn } from '../features/sign-in';
import { sync } from '../features/sync';
import { tax } from '../features/tax';
import { watchlist } from '../features/watchlist';
import type { Feature } from '../navigation';

/** Tabs, and the sections that share a slot, appear in this order. */
export const features: readonly Feature[] = [
  market,
  watchlist,
  portfolio,
  news,
  chat,
  search,
  quote,
  entryForm,
  history,
  tax,
  dividends,
  brokerAccounts,
  files,
  signIn,
  settings,
  sync,
];
