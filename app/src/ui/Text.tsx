import { createContext, type ReactElement, use, useState } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
  useWindowDimensions,
  View,
} from 'react-native';
import { fonts } from './fonts';
import { useTheme } from './theme';

const variants = {
  hero: { ...fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  title: { ...fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  figure: { ...fonts.bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  heading: { ...fonts.bold, fontSize: 17, lineHeight: 24 },
  row: { ...fonts.semibold, fontSize: 15, lineHeight: 22 },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { ...fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { ...fonts.regular, fontSize: 12, lineHeight: 17 },
  micro: { ...fonts.semibold, fontSize: 11, lineHeight: 15 },
};
const variantStyles = StyleSheet.create(variants);

export type TextVariant = keyof typeof variants;
export type Tone =
  'ink' | 'muted' | 'up' | 'down' | 'accent' | 'danger' | 'warning' | 'success' | 'onInk';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: TextStyle['textAlign'];
  /** Shrinks a long figure until it fits one line of its parent's width. */
  fit?: boolean;
}

/** Text follows the system's size up to this many times its own. */
const LARGEST_SCALE = 2;

const InsideText = createContext(false);

/** A nested `Text` keeps its parent's variant and tone unless it names its own. */
export function Text({ fit, ...props }: TextProps): ReactElement {
  return fit ? <FittedText {...props} /> : <PlainText {...props} />;
}

function PlainText({ variant, tone, align, style, children, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const nested = use(InsideText);
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE}
      // Otherwise iOS breaks a line inside a Korean word.
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        styles.tabular,
        (variant ?? !nested) && variantStyles[variant ?? 'body'],
        (tone ?? !nested) && { color: colors[tone ?? 'ink'] },
        align && { textAlign: align },
        style,
      ]}
    >
      {typeof children === 'string' ? children : <InsideText value>{children}</InsideText>}
    </NativeText>
  );
}

/** The widest that a tabular digit or currency sign gets, as a share of the font size. */
const WIDEST_DIGIT = 0.62;

// Browsers ignore `adjustsFontSizeToFit`, so the size is also worked out from the width.
function FittedText({ style, ...props }: TextProps): ReactElement {
  const [width, setWidth] = useState(0);
  const { fontSize } = variants[props.variant ?? 'body'];
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_SCALE);
  const length = typeof props.children === 'string' ? props.children.length : 0;
  const fitting =
    width > 0 ? Math.min(fontSize, width / (length * WIDEST_DIGIT * scale)) : fontSize;
  return (
    <View
      style={styles.fitted}
      onLayout={({ nativeEvent }) => {
        setWidth(nativeEvent.layout.width);
      }}
    >
      <PlainText
        numberOfLines={1}
        adjustsFontSizeToFit
        {...props}
        style={[{ fontSize: fitting }, style]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  fitted: { alignSelf: 'stretch', flexGrow: 1, flexShrink: 1 },
});
