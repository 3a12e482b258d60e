import { getHighestRole } from '@asara/contract/rules/roles';
import type { Membership } from '@asara/contract/schemas/communities';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsShortSoon } from '@/hooks/communities/useIsShortSoon';
import { haptics } from '@/lib/haptics';

interface CommunityChipProps {
  membership: Membership;
  isActive: boolean;
}

export const CommunityChip = ({ membership, isActive }: CommunityChipProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { settings } = useRuntime();
  const isShort = useIsShortSoon(membership);
  const { id, name } = membership.community;
  const role = t(`common.roles.${getHighestRole(membership.roles)}`);

  const activateCommunity = () => {
    haptics.choose();
    void settings.change({ activeCommunityId: id });
  };
  return (
    <View>
      <Touchable
        role="radio"
        aria-checked={isActive}
        aria-label={[name, role, isShort && t('common.shortSoon')].filter(Boolean).join(', ')}
        onPress={activateCommunity}
        style={[
          styles.chip,
          isActive
            ? { backgroundColor: colors.blue, borderColor: colors.blue }
            : { backgroundColor: colors.card, borderColor: colors.line },
        ]}
      >
        <Text
          variant="label"
          colour={isActive ? 'onBlue' : 'text'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {name}
        </Text>
        <Badge label={role} />
      </Touchable>
      {isShort && (
        <View style={[styles.mark, { backgroundColor: colors.brass, borderColor: colors.card }]} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    maxWidth: 264,
    paddingVertical: 1,
    paddingStart: 14,
    paddingEnd: 9,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  // Outside the layout flow, so that chips do not move when it appears.
  mark: {
    position: 'absolute',
    top: -2,
    end: -2,
    width: 15,
    height: 15,
    borderWidth: 2,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
  name: { flexShrink: 1 },
});
