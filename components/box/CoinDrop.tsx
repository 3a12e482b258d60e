import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useCoinMotion } from '@/hooks/box/useCoinMotion';
import { Coin } from './Coin';
import { BOX, DrawnBox } from './DrawnBox';
import { Sparks } from './Sparks';

const HALO = 108;
const LID_TOP = HALO + 6;
const HEADROOM = 30;
const FALL_DEPTH = 112;

interface CoinDropProps {
  amount: string;
  hasCoin: boolean;
  onPress(): void;
}

/** The coin over its box. The whole picture is the button. */
export const CoinDrop = ({ amount, hasCoin, onPress }: CoinDropProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const motion = useCoinMotion(hasCoin, FALL_DEPTH);
  const press = () => {
    if (hasCoin) motion.rattle();
    onPress();
  };

  return (
    <Pressable
      role="button"
      aria-label={t('box.drop', { amount })}
      onPress={press}
      onPressIn={motion.hold}
      onPressOut={motion.release}
      style={styles.scene}
    >
      <View aria-hidden style={styles.picture}>
        <View
          style={[
            styles.halo,
            { backgroundColor: colors.card, boxShadow: `0 0 22px ${colors.brass}66` },
          ]}
        >
          <Sparks rise={motion.rise} />
        </View>
        <Animated.View style={[styles.box, motion.box]}>
          <DrawnBox />
        </Animated.View>
        <View style={styles.aboveTheSlot}>
          <Animated.View style={[styles.halo, motion.coin]}>
            <Coin amount={amount} />
          </Animated.View>
        </View>
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  scene: { alignSelf: 'center', marginVertical: space.sm, borderRadius: radius.card },
  picture: { alignItems: 'center' },
  halo: {
    width: HALO,
    height: HALO,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: { marginTop: LID_TOP - HALO, transformOrigin: 'center bottom' },
  // It ends at the slot's near edge, so the coin passes in front of the lid and then into it.
  aboveTheSlot: {
    position: 'absolute',
    top: -HEADROOM,
    height: HEADROOM + LID_TOP + BOX.slotFoot,
    paddingTop: HEADROOM,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
