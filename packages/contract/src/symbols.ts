import symbols from './generated/symbols.json' with { type: 'json' };

/** A split that really took place, on its ex-date. */
export interface BundledSplit {
  date: string;
  ratio_new: number;
  ratio_old: number;
}

export interface BundledSymbol {
  symbol: string;
  name: string;
  name_ko: string;
  exchange: string;
  isin: string | null;
  /** Other names that brokers print and people type. */
  aliases: string[];
  /** The widely known ones, oldest first. Only a live provider has them all. */
  splits: BundledSplit[];
}

/** The stocks and ETFs that Koreans hold most, best known first. */
export const bundledSymbols: readonly BundledSymbol[] = symbols;
