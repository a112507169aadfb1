import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useLanguage, useMessages } from '../i18n';
import { FeaturesContext } from '../navigation';
import { applyAppearance } from '../platform/appearance';
import { watchDevice } from '../state/network';
import { COLUMN_WIDTH, makeStyles, Toasts, useFontsReady, useTheme } from '../ui';
import { BackgroundBoundary } from './BackgroundBoundary';
import { features } from './features';
import { createLinking } from './linking';
import { Navigator } from './Navigator';
import { Providers } from './Providers';
import { CrashNotice } from './ScreenBoundary';

const linking = createLinking(features);

function Column(): ReactElement {
  const { appName } = useMessages('common');
  const language = useLanguage();
  const { dark, colors } = useTheme();
  const styles = useStyles();
  const base = dark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    applyAppearance({ language, dark, background: colors.page });
  }, [language, dark, colors.page]);

  return (
    <View style={styles.column}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={CrashNotice}>
        <NavigationContainer
          linking={linking}
          theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
          documentTitle={{
            formatter: (options) => (options?.title ? `${options.title} · ${appName}` : appName),
          }}
        >
          <Navigator />
          {features.map(
            ({ Background }, index) =>
              Background && (
                <BackgroundBoundary key={index}>
                  <Background />
                </BackgroundBoundary>
              ),
          )}
        </NavigationContainer>
      </ErrorBoundary>
      <Toasts />
    </View>
  );
}

export function App(): ReactElement | null {
  useEffect(watchDevice, []);
  if (!useFontsReady()) return null;
  return (
    <Providers>
      <FeaturesContext value={features}>
        <Column />
      </FeaturesContext>
    </Providers>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  column: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: colors.page,
  },
}));
