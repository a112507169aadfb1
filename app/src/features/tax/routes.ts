export {};

declare module '../../navigation/routes' {
  interface Routes {
    Tax: undefined;
  }
}
