import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

export const RESTART_MS = 5000;

function Restart({ resetErrorBoundary }: FallbackProps): null {
  useEffect(() => {
    const timer = setTimeout(resetErrorBoundary, RESTART_MS);
    return () => clearTimeout(timer);
  }, [resetErrorBoundary]);
  return null;
}

/** Starts a feature's crashed background work again, and leaves the screens and their forms alone. */
export function BackgroundBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Restart}>{children}</ErrorBoundary>;
}
