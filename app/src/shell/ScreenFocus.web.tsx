import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef } from 'react';

const FILL = {
  display: 'grid',
  flex: 1,
  minHeight: 0,
  gridTemplate: 'minmax(0, 1fr) / minmax(0, 1fr)',
  outline: 0,
};

/** Starts the keyboard at the top of a new screen, and where it left off on one that it returns to. */
export function ScreenFocus({ children }: { children: ReactNode }): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      for (const candidate of [lastFocused.current, frame.current]) {
        if (frame.current?.contains(document.activeElement)) return;
        candidate?.focus({ preventScroll: true });
      }
    }, []),
  );
  return (
    <div
      ref={frame}
      tabIndex={-1}
      style={FILL}
      onFocus={({ currentTarget, target }) => {
        // React also passes up the events of a sheet, which is drawn outside the screen.
        if (currentTarget.contains(target)) lastFocused.current = target;
      }}
    >
      {children}
    </div>
  );
}
