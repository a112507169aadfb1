import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Feature, RouteParams } from '../navigation';
import { stackScreens } from './Navigator';

/** The server serves the web app under this path. */
const BASE_PATH = Platform.OS === 'web' ? 'app' : undefined;

/** Gives every screen an address: `/app/quote/NVDA` in a browser, `seohak://quote/NVDA` on a phone. */
export function createLinking(features: readonly Feature[]): LinkingOptions<RouteParams> {
  const tabs = features.flatMap(({ tab }) => (tab ? [[tab.name, tab.path] as const] : []));
  const screens = stackScreens(features).map(([name, { path }]) => [name, path] as const);
  return {
    prefixes: [createURL('/')],
    // Google's sign-in returns through a link that is not a screen.
    filter: (url) => !url.includes('oauthredirect'),
    config: {
      path: BASE_PATH,
      // A link opens above the tabs, so that going back stays in the app.
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: Object.fromEntries(tabs) }, ...Object.fromEntries(screens) },
    },
    // The offline copy covers `/app/` but not `/app`.
    getPathFromState: (state, config) =>
      getPathFromState(state, config).replace(/^\/app$/, '/app/'),
  };
}
