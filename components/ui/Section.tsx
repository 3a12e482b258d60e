import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export const Section = ({ title, footnote, children }: SectionProps) => (
  <View style={styles.section}>
    {!!title && (
      <Text variant="overline" colour="quiet" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
    )}
    {children}
    {!!footnote && (
      <Text variant="caption" colour="quiet" style={styles.footnote}>
        {footnote}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { marginTop: space.sm, paddingHorizontal: space.xs },
  footnote: { paddingHorizontal: space.xs },
});
