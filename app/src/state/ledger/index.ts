export * from './accounts';
export * from './demo';
export * from './history';
export * from './holdings';
export { corporateActionsAtom, refreshActions } from './reference/actions';
export { useBaseRates, useCorporateActions } from './reference/queries';
export { ReferenceData } from './reference/ReferenceData';
export * from './replay';
export * from './tax';
