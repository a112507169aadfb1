export {};

declare module '../../navigation/routes' {
  interface Routes {
    NewsDetail: { id: string };
  }
}
