import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const space = { xs: 4, sm: 8, gap: 10, md: 12, lg: 16, xl: 24 } as const;
export const radius = { badge: 6, control: 12, button: 14, card: 18, pill: 999 } as const;
/** The least side of anything that can be tapped. */
export const TOUCH_TARGET = 44;
/** The width of the app's column on a wide screen. */
export const COLUMN_WIDTH = 520;

const light = {
  page: '#F3F4F7',
  card: '#FFFFFF',
  /** The chosen segment, on `fill`. */
  raised: '#FFFFFF',
  /** Tracks, badges and secondary buttons. */
  fill: '#E8EAEF',
  ink: '#16191F',
  muted: '#616977',
  line: '#E3E6EB',
  onInk: '#FFFFFF',
  accent: '#1D63D8',
  danger: '#C92434',
  warning: '#925800',
  success: '#0A7A45',
  scrim: '#0E101399',
  preMarket: '#F2A516',
  afterHours: '#9B59D9',
};

const dark: typeof light = {
  page: '#0E1013',
  card: '#1A1D23',
  raised: '#16191F',
  fill: '#2C3039',
  ink: '#F0F2F5',
  muted: '#98A1AE',
  line: '#2C3039',
  onInk: '#16191F',
  accent: '#62A0FF',
  danger: '#FF6672',
  warning: '#F5B547',
  success: '#3DD68C',
  scrim: '#000000B3',
  preMarket: '#F5B547',
  afterHours: '#B985EE',
};

export type ChangeColors = 'redUp' | 'greenUp';

export interface Theme {
  dark: boolean;
  colors: typeof light & { up: string; down: string };
  /** For slices and series. The last is the grey of "other". */
  series: readonly string[];
}

export function createTheme(isDark: boolean, changeColors: ChangeColors): Theme {
  const base = isDark ? dark : light;
  const red = isDark ? '#FF6672' : '#D42A3A';
  const change =
    changeColors === 'redUp' ? { up: red, down: base.accent } : { up: base.success, down: red };
  return {
    dark: isDark,
    colors: { ...base, ...change },
    series: ['#3B5BDB', '#12A594', '#F2A516', '#9B59D9', '#E8638B', '#3BA7E0', '#8B94A3'],
  };
}

export const ThemeContext = createContext(createTheme(false, 'redUp'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. They are built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
