import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, type Colour } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

/** Below this window width, divided by the font scale, the text needs the tile's space. */
const MIN_WIDTH_FOR_TILE = 330;

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  initialsOf?: string;
  colour?: Colour;
  /** Quiet text after the title. It moves to its own line when the two do not fit. */
  value?: string;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  /** Makes the row one choice among several. */
  chosen?: boolean;
  onPress?(): void;
}

export const Row = ({
  title,
  subtitle,
  icon,
  initialsOf,
  colour,
  value,
  trailing,
  chosen,
  onPress,
}: RowProps) => {
  const { width, fontScale } = useWindowDimensions();
  const hasTile = !!(icon || initialsOf) && width / fontScale >= MIN_WIDTH_FOR_TILE;
  const isChoice = chosen !== undefined;
  const mark = isChoice
    ? chosen && <Icon name="checkmark" size={22} />
    : onPress && <Icon name="chevron-forward" size={18} colour="quiet" />;
  const content = (
    <>
      {hasTile && <Tile icon={icon} initialsOf={initialsOf} colour={colour} />}
      <View style={styles.words}>
        <View style={styles.shrinking}>
          <Text variant={chosen ? 'strong' : 'body'} colour={colour}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" colour="quiet">
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text variant="small" colour="quiet" style={styles.shrinking}>
            {value}
          </Text>
        )}
      </View>
      {trailing ?? mark}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={chosen}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 58,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
});
