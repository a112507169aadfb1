/** Charts take floats, already in the currency shown: they only turn them into pixels. */
export interface ChartCandle {
  /** Epoch milliseconds of the candle's start. */
  time: number;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
}

export interface ChartTrade {
  time: number;
  side: 'buy' | 'sell';
}

/** A label under the point at `index`. */
export interface TimeMark {
  index: number;
  label: string;
}

export interface CandleSeries {
  candles: readonly ChartCandle[];
  previousClose?: number | null;
  averageCost?: { price: number; label: string } | null;
  trades?: readonly ChartTrade[];
  formatPrice: (price: number) => string;
  /** Those that would crowd their neighbours are left out. */
  timeMarks: readonly TimeMark[];
  read: (candle: ChartCandle) => Reading;
  /** What a screen reader calls the chart. */
  label: string;
}

export interface DonutSeries {
  slices: readonly { label: string; share: number; color: string }[];
}

export interface HistoryLine {
  /** One value a day; null leaves a gap. */
  values: readonly (number | null)[];
  color: string;
  shape: 'area' | 'line' | 'steps';
}

/** What the crosshair says of the point under it. */
export interface Reading {
  title: string;
  lines?: readonly string[];
  figures?: readonly { label: string; value: string }[];
}

export interface HistorySeries {
  /** The crosshair's dot follows the first. All have the same length. */
  lines: readonly HistoryLine[];
  formatValue: (value: number) => string;
  formatDay: (index: number) => string;
  read: (index: number) => Reading;
  label: string;
}

export interface Size {
  width: number;
  height: number;
}
