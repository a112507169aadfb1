// Generated from the server by `npm run generate`.

export {};
