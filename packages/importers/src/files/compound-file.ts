// Offsets in the header of Office's old container ([MS-CFB] 2.2).
const SECTOR_SHIFT = 30;
const TABLE_SECTORS = 44;
const FIRST_DIRECTORY_SECTOR = 48;
const FURTHER_TABLE_LIST = 68;
const TABLE_LIST = 76;
const LISTED_IN_HEADER = 109;

/**
 * Whether the file ends before its sectors do. The reader takes missing sectors for zeros, and
 * would give a cut file's first rows as if they were all.
 */
export function isCutShort(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const word = (offset: number): number => view.getInt32(offset, true);
  try {
    const size = view.getUint16(SECTOR_SHIFT, true) === 12 ? 4096 : 512;
    const sectors = Math.floor(bytes.length / size) - 1;
    if (Math.max(word(TABLE_SECTORS), word(FIRST_DIRECTORY_SECTOR) + 1) > sectors) return true;
    const wordsOf = (sector: number): number[] =>
      Array.from({ length: size / 4 }, (_, index) => word((sector + 1) * size + index * 4));

    const table = Array.from({ length: LISTED_IN_HEADER }, (_, at) => word(TABLE_LIST + at * 4));
    for (let next = word(FURTHER_TABLE_LIST); table.length < word(TABLE_SECTORS);) {
      table.push(...wordsOf(next));
      next = table.pop() ?? -1;
    }
    // Each word of the table names the sector that follows another.
    return table
      .slice(0, word(TABLE_SECTORS))
      .some((sector) => wordsOf(sector).some((following) => following >= sectors));
  } catch {
    // The table itself lies past the end.
    return true;
  }
}
