import { reloadAppAsync } from 'expo';
import { type ComponentType, lazy, type ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { ErrorState } from '../status/EmptyState';
import { Screen } from './Screen';

/** Asking again is not enough: React keeps the failure, and a new release renames its files. */
function NotLoaded(): ReactElement {
  const t = useMessages('common');
  return (
    <Screen>
      <ErrorState
        message={t.offlineError}
        testID="not-loaded"
        onRetry={() => void reloadAppAsync()}
      />
    </Screen>
  );
}

/** A screen whose code a browser fetches when it is first opened. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazy(async () => ({ default: await load().catch(() => NotLoaded) }));
}
