import { faApple } from '@fortawesome/free-brands-svg-icons/faApple';
import { faGoogle } from '@fortawesome/free-brands-svg-icons/faGoogle';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useMessages } from '../../i18n';
import { makeStyles, radius, space, Text, Touchable, useTheme } from '../../ui';

export type Provider = 'apple' | 'google';

const HEIGHT = 52;
const marks = { apple: faApple.icon, google: faGoogle.icon };

interface ProviderButtonProps {
  provider: Provider;
  onPress: () => void;
}

export function ProviderButton({ provider, onPress }: ProviderButtonProps): ReactElement {
  const t = useMessages('signIn');
  const { dark, colors } = useTheme();
  const styles = useStyles();
  const testID = `sign-in-${provider}`;
  // App Review expects the system's own button.
  if (provider === 'apple' && Platform.OS === 'ios') {
    return (
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={
          dark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
        }
        cornerRadius={radius.button}
        style={{ height: HEIGHT }}
        testID={testID}
        onPress={onPress}
      />
    );
  }
  const [width, height, , , path] = marks[provider];
  return (
    <Touchable style={styles.button} testID={testID} onPress={onPress}>
      <Svg aria-hidden width={18} height={18} viewBox={`0 0 ${width} ${height}`}>
        <Path d={String(path)} fill={colors.ink} />
      </Svg>
      <Text variant="row" style={styles.label}>
        {provider === 'apple' ? t.withApple : t.withGoogle}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
}));
