import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '@/constants/theme';
import { useActiveMembership, useMemberships } from '@/contexts/CommunityContext';
import { CommunityChip } from './CommunityChip';

/** How much of the chip before the active one stays in view. */
const PEEK = 56;

export const CommunityChips = () => {
  const { t } = useTranslation();
  const memberships = useMemberships();
  const activeId = useActiveMembership().community.id;
  const isFocused = useIsFocused();
  const animated = !useReducedMotion();
  const row = useRef<ScrollView>(null);
  const starts = useRef(new Map<string, number>());

  useEffect(() => {
    const start = starts.current.get(activeId);
    if (isFocused && start !== undefined) row.current?.scrollTo({ x: start - PEEK, animated });
  }, [activeId, isFocused, animated]);

  const place = (id: string, { x, width }: LayoutRectangle) => {
    if (width === 0) return;
    starts.current.set(id, x);
    if (id === activeId) row.current?.scrollTo({ x: x - PEEK, animated: false });
  };

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('common.communities')}
      contentContainerStyle={styles.row}
    >
      {memberships.map((membership) => (
        <View
          key={membership.community.id}
          onLayout={({ nativeEvent }) => place(membership.community.id, nativeEvent.layout)}
        >
          <CommunityChip membership={membership} isActive={membership.community.id === activeId} />
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
});
