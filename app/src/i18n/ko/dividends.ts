export const dividends = {};
