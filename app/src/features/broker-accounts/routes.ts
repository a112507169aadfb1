export {};

declare module '../../navigation/routes' {
  interface Routes {
    BrokerAccounts: undefined;
    BrokerAccountForm: { accountId?: string } | undefined;
  }
}
