import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useRuntime } from '@/contexts/RuntimeContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { i18n } from '@/lib/i18n';

export const Providers = ({ children }: PropsWithChildren) => (
  <I18nextProvider i18n={i18n}>
    <QueryClientProvider client={useRuntime().queries}>
      <ThemeProvider>
        <GestureHandlerRootView role="main" style={styles.app}>
          {children}
        </GestureHandlerRootView>
      </ThemeProvider>
    </QueryClientProvider>
  </I18nextProvider>
);

const styles = StyleSheet.create({ app: { flex: 1 } });
