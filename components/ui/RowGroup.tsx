import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '@/constants/theme';
import { Card } from './Card';
import { Section } from './Section';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows on one card, parted by inset hairlines. */
export const RowGroup = ({ children, ...section }: RowGroupProps) => (
  <Section {...section}>
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.hairline} />}
            {row}
          </Fragment>
        ))}
    </Card>
  </Section>
);

const styles = StyleSheet.create({ hairline: { marginStart: space.lg } });
