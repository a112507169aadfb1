export {};

declare module '../../navigation/routes' {
  interface Routes {
    SignIn: undefined;
    Nickname: undefined;
    MergeGuestData: undefined;
  }
}
