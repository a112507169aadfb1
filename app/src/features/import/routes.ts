export {};

declare module '../../navigation/routes' {
  interface Routes {
    Import: undefined;
  }
}
