import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Pop } from '@/components/ui/Pop';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/theme';

export interface TopBarProps {
  /** How the screen is left. "back" has a chevron; the others suit a form or a full-screen view. */
  leave?: 'back' | 'cancel' | 'close';
  onLeave?(): void;
  barAction?: ReactNode;
  foldedTitle?: string;
}

/** A screen that a link opened has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export const TopBar = ({ leave, onLeave = goBack, barAction, foldedTitle }: TopBarProps) => {
  const { t } = useTranslation();
  const sideStyle = [styles.side, leave && styles.withButton];
  return (
    <View style={styles.bar}>
      <View style={sideStyle}>
        {leave && (
          <Button
            compact
            variant="plain"
            icon={leave === 'back' ? 'chevron-back' : undefined}
            label={t(`common.${leave}`)}
            onPress={onLeave}
          />
        )}
      </View>
      {!!foldedTitle && (
        <Pop from={1.15} style={styles.title}>
          <Text variant="figure" numberOfLines={1} aria-hidden>
            {foldedTitle}
          </Text>
        </Pop>
      )}
      <View style={[sideStyle, styles.end]}>{barAction}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.button,
    paddingHorizontal: 6,
    gap: space.xs,
  },
  side: { flexGrow: 1, flexDirection: 'row' },
  withButton: { minWidth: 96 },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
