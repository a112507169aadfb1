export {};

declare module '../../navigation/routes' {
  interface Routes {
    QuoteDetail: { symbol: string };
  }
}
