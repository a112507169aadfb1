export const brokerAccounts = {};
