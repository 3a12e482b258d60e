import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { themes } from '@/constants/theme';
import { useSetting } from './RuntimeContext';

const ThemeContext = createContext(themes.light);

export const useTheme = () => use(ThemeContext);

export const ThemeProvider = ({ children }: PropsWithChildren) => {
  const choice = useSetting('theme');
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? phoneScheme : choice];
  const { blue, onBlue, page, card, text, quiet, line, danger } = theme.colors;
  const dark = theme.scheme === 'dark';

  // Above its provider this gives Paper's default theme. Importing that would bundle all of Paper.
  const paperBase = usePaperTheme();
  const paperColors = {
    primary: blue,
    onPrimary: onBlue,
    background: page,
    surface: card,
    onSurface: text,
    onSurfaceVariant: quiet,
    outline: line,
    outlineVariant: line,
    error: danger,
  };
  const navigationColors = {
    primary: blue,
    background: page,
    card,
    text,
    border: line,
    notification: danger,
  };

  return (
    <ThemeContext value={theme}>
      <PaperProvider
        theme={{ ...paperBase, dark, colors: { ...paperBase.colors, ...paperColors } }}
      >
        <NavigationThemeProvider value={{ ...DefaultTheme, dark, colors: navigationColors }}>
          <StatusBar style={theme.statusBar} />
          {children}
        </NavigationThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
};
