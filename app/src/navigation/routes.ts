import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabName = 'Market' | 'Watchlist' | 'Portfolio' | 'News' | 'Chat';
export type TabRoutes = Record<TabName, undefined>;

/** Every screen and its parameters. Each feature adds its own by augmenting this interface. */
export interface Routes {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

/** `Routes` as a mapped type, since React Navigation does not accept an interface. */
export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

/** The places where a screen lets other features draw, and what it tells them. */
export interface Slots {
  quoteDetail: { symbol: string };
  holdingDetail: { symbol: string };
  market: object;
  portfolio: object;
  portfolioEmpty: object;
  settings: object;
  tabNotice: object;
}
