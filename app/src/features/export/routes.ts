export {};

declare module '../../navigation/routes' {
  interface Routes {
    Export: undefined;
  }
}
