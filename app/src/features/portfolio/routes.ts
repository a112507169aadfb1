export {};

declare module '../../navigation/routes' {
  interface Routes {
    HoldingDetail: { symbol: string };
    ClosedPositions: undefined;
  }
}
