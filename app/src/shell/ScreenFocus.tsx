import type { ReactNode } from 'react';

/** A phone's own stack moves the screen reader and the keyboard's focus with the screen. */
export function ScreenFocus({ children }: { children: ReactNode }): ReactNode {
  return children;
}
