export const entryForm = {};
