export {};

declare module '../../navigation/routes' {
  interface Routes {
    Settings: undefined;
    Attribution: undefined;
  }
}
