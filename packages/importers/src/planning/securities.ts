import { bundledSymbols } from '@seohak/contract/symbols';
import { keyOf } from '../cells/text';
import { tickerOf } from '../cells/tickers';
import type { SecurityName } from '../reading/activity';
import type { Interview } from './questions';

const ISIN = /^[A-Z]{2}[A-Z0-9]{9}\d$/;
const CUSIP = /^\d{3}[A-Z0-9]{5}\d$/;
const OPTION = /\d{6}[CP]\d{8}$|\d\d\/\d\d\/\d{4} [\d.]+ [CP]$/;
/** A Korean code, a coin, or Yahoo's suffix for an exchange abroad. */
const FOREIGN =
  /^A?\d{6}$|^KR\w{10}$|[-.]USD$|\.(KS|KQ|TO|L|T|HK|SS|SZ|SW|DE|F|PA|AS|MI|AX|TW|NS|SI)$/;
/** Voting shares in New York (MKC.V), but also Yahoo's suffix for Canada's venture exchange. */
const CLASS_OR_FOREIGN = /\.V$/;
/** Brokers cut long names short. A shorter name than this is whole. */
const CUT_NAME_LENGTH = 16;

export type Resolution = { symbol: string } | { skip: 'foreign' | 'not-shares' | 'left-out' };

function nameKey(name: string): string {
  return keyOf(name.replace(/[ ,]+(inc|corp|corporation|co|ltd|plc)\.?$/i, '')).replace(
    /[,-]/g,
    '',
  );
}

function isinOf({ symbol, isin }: SecurityName): string | undefined {
  return [isin, symbol].map((code) => code.toUpperCase()).find((code) => ISIN.test(code));
}

/** What an answer about this security is remembered under. */
function securityKey(security: SecurityName): string {
  return isinOf(security) ?? keyOf(security.symbol || security.name).slice(0, 80);
}

/** Settles tickers, ISINs and names on one symbol each. */
export class SecurityResolver {
  private readonly byIsin = new Map(bundledSymbols.map(({ isin, symbol }) => [isin, symbol]));
  private readonly listed = new Set(bundledSymbols.map(({ symbol }) => symbol));
  private readonly byName = new Map<string, string>();
  private readonly resolved = new Map<SecurityName, Resolution>();
  /** The user's new answers, to be remembered. */
  readonly learned = new Map<string, string>();

  constructor(
    named: Iterable<SecurityName>,
    private readonly remembered: ReadonlyMap<string, string>,
    private readonly interview: Interview,
    /** The file is a tracker's or typed, so its tickers may be spelled as Yahoo spells them. */
    private readonly mayUseSuffixes: boolean,
  ) {
    // A row that gives a ticker beside its ISIN or name explains the rows that give only those.
    for (const security of named) {
      const ticker = tickerOf(security.symbol);
      if (ticker && security.isin) this.byIsin.set(security.isin.toUpperCase(), ticker);
      if (ticker && security.name) this.byName.set(nameKey(security.name), ticker);
    }
    for (const { symbol, name, name_ko, aliases } of [...bundledSymbols].reverse()) {
      for (const known of [name, name_ko, ...aliases]) this.byName.set(nameKey(known), symbol);
    }
  }

  resolve(security: SecurityName): Resolution {
    const resolution = this.resolved.get(security) ?? this.lookUp(security);
    this.resolved.set(security, resolution);
    return resolution;
  }

  private lookUp(security: SecurityName): Resolution {
    const code = security.symbol.toUpperCase();
    if (OPTION.test(code)) return { skip: 'not-shares' };
    if (FOREIGN.test(code)) return { skip: 'foreign' };
    const isAmbiguous = this.mayUseSuffixes && CLASS_OR_FOREIGN.test(code);
    const symbol = isAmbiguous
      ? this.byAnswer(security)
      : (this.byCode(security) ?? this.byAnswerOrName(security));
    return symbol ? { symbol } : { skip: 'left-out' };
  }

  private byCode(security: SecurityName): string | undefined {
    const ticker = tickerOf(security.symbol);
    if (!ticker) return this.byIsin.get(isinOf(security) ?? '');
    // "Apple" in a column of tickers is a name.
    const isWord = !this.listed.has(ticker) && /[a-z]/.test(security.symbol);
    return (isWord ? this.byName.get(nameKey(security.symbol)) : undefined) ?? ticker;
  }

  private byAnswerOrName(security: SecurityName): string | undefined {
    const isCode = isinOf(security) !== undefined || CUSIP.test(security.symbol);
    const named = this.named(security.name) ?? (isCode ? undefined : this.named(security.symbol));
    return this.byAnswer(security, named);
  }

  /** An earlier answer comes before the guess, and the user is asked where there is neither. */
  private byAnswer(security: SecurityName, guess?: string): string | undefined {
    const key = securityKey(security);
    const known = this.remembered.get(key) ?? guess;
    if (known) return known;
    const { symbol } = this.interview.ask({ kind: 'security', key: `security/${key}`, security });
    if (symbol) this.learned.set(key, symbol);
    return symbol;
  }

  private named(name: string): string | undefined {
    const key = nameKey(name);
    if (this.byName.has(key) || key.length < CUT_NAME_LENGTH) return this.byName.get(key);
    const fits = new Set(
      [...this.byName].filter(([known]) => known.startsWith(key)).map(([, symbol]) => symbol),
    );
    return fits.size === 1 ? [...fits][0] : undefined;
  }
}
