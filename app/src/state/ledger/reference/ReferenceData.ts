import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { providerAtom } from '../../market';
import { loadActions } from './actions';
import { useBaseRates, useCloses, useCorporateActions } from './queries';

/** Keeps the device's base rates, splits, dividends and closes current while the app runs. */
export function ReferenceData(): null {
  const provider = useAtomValue(providerAtom);
  useEffect(() => {
    if (provider !== null) void loadActions(provider);
  }, [provider]);
  useBaseRates();
  useCorporateActions();
  useCloses();
  return null;
}
