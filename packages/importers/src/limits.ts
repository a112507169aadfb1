const MEGABYTE = 1024 * 1024;

export const FILE_LIMITS = {
  bytes: 128 * MEGABYTE,
  unpackedBytes: 256 * MEGABYTE,
  records: 250_000,
  columns: 256,
} as const;

/** Some brokers print a record on two rows, and any file may have titles above its header. */
export const MAX_GRID_ROWS = FILE_LIMITS.records * 2 + 100;
