import { StyleSheet, View } from 'react-native';
import { radius, size, type Colour } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TileProps {
  icon?: IconName;
  initialsOf?: string;
  colour?: Colour;
}

const initials = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

export const Tile = ({ icon, initialsOf = '', colour = 'blue' }: TileProps) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.blueWash }]}>
      {icon ? (
        <Icon name={icon} colour={colour} />
      ) : (
        <Text variant="overline" colour={colour} allowFontScaling={false}>
          {initials(initialsOf)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
