export {};

declare module '../../navigation/routes' {
  interface Routes {
    EntryForm: { symbol?: string; entryId?: string; kind?: string } | undefined;
  }
}
