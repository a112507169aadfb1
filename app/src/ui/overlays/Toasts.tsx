import type { ReactElement } from 'react';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { fonts } from '../fonts';
import { radius, space, TOUCH_TARGET, useTheme } from '../theme';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 76;

// The library's own animation is of a kind that Reanimated cannot play in a browser.
const animation = { enter: FadeIn.duration(150), exit: FadeOut.duration(150) };

/** Says what was done, with a button that undoes it. The toast closes so that it cannot undo twice. */
export function offerUndo(message: string, label: string, onUndo: () => void): void {
  const onClick = (): void => {
    toast.dismiss(id);
    onUndo();
  };
  const id = toast(message, { action: { label, onClick } });
}

export function Toasts(): ReactElement {
  const { dark, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const text = { ...fonts.semibold, color: colors.onInk };
  return (
    <Toaster
      position="bottom-center"
      offset={insets.bottom + BOTTOM_OFFSET}
      duration={5000}
      animation={animation}
      theme={dark ? 'light' : 'dark'}
      toastOptions={{
        style: {
          paddingVertical: space.xs,
          borderRadius: radius.button,
          backgroundColor: colors.ink,
        },
        toastContentStyle: { alignItems: 'center', gap: space.gap },
        textContainerStyle: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
        titleStyle: { ...text, flex: 1, paddingVertical: space.sm },
        buttonsStyle: { marginTop: 0, marginRight: -space.sm },
        actionButtonStyle: {
          minHeight: TOUCH_TARGET,
          justifyContent: 'center',
          paddingHorizontal: space.md,
          borderWidth: 0,
          backgroundColor: 'transparent',
        },
        actionButtonTextStyle: { ...text, textDecorationLine: 'underline' },
      }}
    />
  );
}
