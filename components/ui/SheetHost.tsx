import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const CountSheetsContext = createContext<(change: (open: number) => number) => void>(() => {});

/** Sheets are drawn here, over the screens, which screen readers then pass over. */
export const SheetHost = ({ children }: PropsWithChildren) => {
  const [openSheets, countSheets] = useState(0);
  return (
    <CountSheetsContext value={countSheets}>
      <Portal.Host>
        {/* If this view were flattened, each change of `aria-hidden` would reparent every screen. */}
        <View aria-hidden={openSheets > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </CountSheetsContext>
  );
};

export function useCoverScreens(isCovering: boolean) {
  const countSheets = use(CountSheetsContext);
  useEffect(() => {
    if (!isCovering) return;
    countSheets((open) => open + 1);
    return () => countSheets((open) => open - 1);
  }, [isCovering, countSheets]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
