export {};

declare module '../../navigation/routes' {
  interface Routes {
    History: undefined;
  }
}
