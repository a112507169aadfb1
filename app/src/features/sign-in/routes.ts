export {};

declare module '../../navigation/routes' {
  interface Routes {
    SignIn: undefined;
  }
}
