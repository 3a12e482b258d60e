import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pop } from '@/components/ui/Pop';
import { Text } from '@/components/ui/Text';
import { radius, space, type Colour } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';

interface MoneyHeroProps {
  icon: IconName;
  colour: Colour;
  title: string;
  cents: number;
  caption: string;
}

export const MoneyHero = ({ icon, colour, title, cents, caption }: MoneyHeroProps) => {
  const { colors, raised } = useTheme();
  const { euros } = useFormat();
  useAnnouncement(title);
  return (
    <View style={styles.hero}>
      <Pop key={icon} style={[styles.halo, raised, { backgroundColor: colors.card }]}>
        <Icon name={icon} size={34} colour={colour} />
      </Pop>
      <Text variant="heading" role="heading" aria-live="polite" centred>
        {title}
      </Text>
      <Text variant={cents < 1000_00 ? 'numeral' : 'hero'} maxFontSizeMultiplier={1.1} centred>
        {euros(cents)}
      </Text>
      <Text variant="small" centred>
        {caption}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { gap: space.xs, paddingBottom: space.md },
  halo: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    borderRadius: radius.round,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
