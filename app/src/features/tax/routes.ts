export {};

declare module '../../navigation/routes' {
  interface Routes {
    Tax: undefined;
    TaxLines: { year: string };
    TypedAmount: { year: string; name: string };
    WhatIf: { symbol?: string; account?: string; quantity?: string } | undefined;
  }
}
