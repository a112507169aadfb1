import { type ReactElement, type ReactNode, Suspense } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useMessages } from '../i18n';
import { forgetIdleAnswers } from '../state/market';
import { ErrorState, Screen, SkeletonRows } from '../ui';

export function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactElement {
  const t = useMessages('common');
  return (
    <ErrorState
      title={t.crashTitle}
      message={t.crashMessage}
      testID="crash"
      onRetry={() => {
        resetErrorBoundary();
      }}
    />
  );
}

interface ScreenBoundaryProps {
  tab?: boolean;
  children: ReactNode;
}

/** Keeps one screen's crash, or its wait for code, from reaching the others. */
export function ScreenBoundary({ tab, children }: ScreenBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      // A kept answer may be the cause, and would crash the screen again.
      onReset={forgetIdleAnswers}
      fallbackRender={(fallback) => (
        <Screen tab={tab}>
          <CrashNotice {...fallback} />
        </Screen>
      )}
    >
      <Suspense
        fallback={
          <Screen tab={tab}>
            <SkeletonRows />
          </Screen>
        }
      >
        {children}
      </Suspense>
    </ErrorBoundary>
  );
}
