import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '@/constants/theme';
import { useActiveMembership, useMemberships } from '@/contexts/CommunityContext';
import { CommunityChip } from './CommunityChip';

/** Centers the active chip, so that its neighbors on both sides are partly visible. */
export const CommunityChips = () => {
  const { t } = useTranslation();
  const memberships = useMemberships();
  const activeId = useActiveMembership().community.id;
  const isFocused = useIsFocused();
  const animated = !useReducedMotion();
  const row = useRef<ScrollView>(null);
  const windowCenter = useWindowDimensions().width / 2;
  const chipCenters = useRef(new Map<string, number>());

  useEffect(() => {
    const center = chipCenters.current.get(activeId);
    if (isFocused && center !== undefined)
      row.current?.scrollTo({ x: center - windowCenter, animated });
  }, [activeId, isFocused, animated, windowCenter]);

  const recordLayout = (id: string, { x, width }: LayoutRectangle) => {
    if (width === 0) return;
    const center = x + width / 2;
    chipCenters.current.set(id, center);
    if (id === activeId) row.current?.scrollTo({ x: center - windowCenter, animated: false });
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
          onLayout={({ nativeEvent }) => recordLayout(membership.community.id, nativeEvent.layout)}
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
