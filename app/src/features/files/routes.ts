export {};

declare module '../../navigation/routes' {
  interface Routes {
    Import: undefined;
    /** `year` is the tax year to offer first. */
    Export: { year?: string } | undefined;
  }
}
