import { QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type Language, LanguageContext } from '../i18n';
import { queryClient } from '../state/api';
import { changeColorsAtom, languageChoiceAtom, themeChoiceAtom } from '../state/preferences';
import { ConfirmProvider, createTheme, type Theme, ThemeContext } from '../ui';

function useChosenLanguage(): Language {
  const choice = useAtomValue(languageChoiceAtom);
  const [device] = useLocales();
  if (choice !== 'system') return choice;
  return device.languageCode === 'en' ? 'en' : 'ko';
}

function useChosenTheme(): Theme {
  const choice = useAtomValue(themeChoiceAtom);
  const device = useColorScheme();
  const changeColors = useAtomValue(changeColorsAtom);
  const isDark = (choice === 'system' ? device : choice) === 'dark';
  return useMemo(() => createTheme(isDark, changeColors), [isDark, changeColors]);
}

export function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <LanguageContext value={useChosenLanguage()}>
            <ThemeContext value={useChosenTheme()}>
              <ConfirmProvider>{children}</ConfirmProvider>
            </ThemeContext>
          </LanguageContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
