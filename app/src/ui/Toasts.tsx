import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { fonts } from './fonts';
import { radius, useTheme } from './theme';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

export function Toasts(): ReactElement {
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="bottom-center"
      offset={insets.bottom + BOTTOM_OFFSET}
      theme={dark ? 'light' : 'dark'}
      toastOptions={{
        style: { borderRadius: radius.button },
        titleStyle: fonts.semibold,
        descriptionStyle: fonts.regular,
        actionButtonTextStyle: fonts.semibold,
      }}
    />
  );
}
