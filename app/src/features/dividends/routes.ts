export {};

declare module '../../navigation/routes' {
  interface Routes {
    Dividends: undefined;
  }
}
