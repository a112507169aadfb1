export {};

declare module '../../navigation/routes' {
  interface Routes {
    SymbolSearch: undefined;
  }
}
