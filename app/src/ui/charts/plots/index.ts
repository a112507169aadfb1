// The only way in to Skia and victory-native: a second lazy entry would pull what the two share into the first screen's script.
export { CandlePlot } from './CandlePlot';
export { DonutPlot } from './DonutPlot';
export { HistoryPlot } from './HistoryPlot';
