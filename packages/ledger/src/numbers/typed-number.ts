import { type Decimal, parseDecimal } from './decimal';

const FULL_WIDTH = /[！-～]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
// Commas count only in groups of three, so that "1,5" is refused and not read as 15.
const TYPED =
  /^([+-]?)(?:US\$|[$₩￦\\])? ?([+-]?)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d*))? ?(?:원|주|달러|USD|KRW)?$/i;

/** Reads a number as people type or paste it: `1,250.5`, `$120`, `.5`, `１２０`, `1,380원`. */
export function parseTypedNumber(text: string): Decimal | null {
  const narrow = text
    .trim()
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace('−', '-');
  const [, before = '', after = '', whole = '', fraction = ''] = TYPED.exec(narrow) ?? [];
  if ((before && after) || !(whole || fraction)) return null;
  const sign = before === '-' || after === '-' ? '-' : '';
  return parseDecimal(`${sign}${whole.replace(/,/g, '') || '0'}.${fraction || '0'}`);
}
