import { type KeyboardEvent, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { makeStyles } from '../../theme';
import type { Reading } from '../types';
import type { Scale } from './geometry';
import { ReadingBox, spoken } from './ReadingBox';

const HOLD_MS = 150;
const DRAG_PIXELS = 8;
const DOT = 10;
const STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  Home: -Infinity,
  End: Infinity,
  decrement: -1,
  increment: 1,
};

interface Props {
  count: number;
  width: number;
  height: number;
  x: Scale;
  /** The pixel row of a point, or null where it has no value. */
  rowOf: (index: number) => number | null;
  read: (index: number) => Reading;
  label: string;
}

/** Follows a finger, a mouse, the arrow keys or a screen reader. Its state is its own, so moving it redraws no canvas. */
export function Crosshair({ count, width, height, x, rowOf, read, label }: Props): ReactElement {
  const styles = useStyles();
  const [pointed, setPointed] = useState<number | null>(null);
  const last = count - 1;
  const within = (index: number): number => Math.max(0, Math.min(last, index));
  const index = within(pointed ?? last);

  const gesture = useMemo(() => {
    const point = (event: { x: number }): void => setPointed(Math.round(x.invert(event.x)));
    const clear = (): void => setPointed(null);
    const scrub = (): ReturnType<typeof Gesture.Pan> =>
      Gesture.Pan().runOnJS(true).onStart(point).onUpdate(point).onEnd(clear);
    return Gesture.Simultaneous(
      Gesture.Hover().runOnJS(true).onBegin(point).onUpdate(point).onEnd(clear),
      // A hold or a sideways drag scrubs; an upright drag is left to the page.
      Gesture.Race(
        scrub().activateAfterLongPress(HOLD_MS),
        scrub().activeOffsetX([-DRAG_PIXELS, DRAG_PIXELS]),
      ),
    );
  }, [x]);

  const step = (name: string): void => setPointed(within(index + (STEPS[name] ?? 0)));
  // React Native's types leave out the key events that its web build delivers.
  const keyboard = {
    onKeyDown(event: KeyboardEvent): void {
      if (!(event.key in STEPS)) return;
      // Home and End would also scroll the page.
      event.preventDefault();
      step(event.key);
    },
  };

  const reading = read(index);
  const row = rowOf(index);
  const column = x(index);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...keyboard}
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={index}
        aria-valuetext={spoken(reading)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
        onBlur={() => setPointed(null)}
        style={[styles.surface, { width, height }]}
      >
        {pointed !== null && (
          <View style={styles.marks}>
            <View style={[styles.line, { left: column, width: 1, height }]} />
            {row !== null && <View style={[styles.line, { top: row, width, height: 1 }]} />}
            {row !== null && (
              <View style={[styles.dot, { left: column - DOT / 2, top: row - DOT / 2 }]} />
            )}
            <ReadingBox reading={reading} side={column > width / 2 ? 'left' : 'right'} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  surface: { position: 'absolute', top: 0, left: 0 },
  marks: { flex: 1, pointerEvents: 'none' },
  line: { position: 'absolute', backgroundColor: colors.muted, opacity: 0.6 },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.ink,
  },
}));
