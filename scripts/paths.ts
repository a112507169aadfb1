import { resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '..');
export const APP_DIR = resolve(ROOT, 'app');
export const SERVER_DIR = resolve(ROOT, 'server');
export const CACHE_DIR = resolve(ROOT, '.cache');

/** Resolves a path that the user typed: npm runs scripts from the root, wherever they stood. */
export function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Where `npm start` keeps its database and keys. */
export const DATA_DIR = process.env.DATA_DIR
  ? typedPath(process.env.DATA_DIR)
  : resolve(ROOT, '.data');

/** Others' recordings may not be redistributed, so tests that read them skip where they are absent. */
export const RECORDINGS = resolve(ROOT, '../shared/data');
