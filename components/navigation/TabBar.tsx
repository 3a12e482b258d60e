import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { TabGlow } from './TabGlow';

const ICONS = {
  index: 'home',
  minyan: 'people',
  box: 'archive',
  giving: 'heart',
  calendar: 'calendar',
  settings: 'settings',
  admin: 'key',
} as const;
/** Under this width a tab's label needs the smaller type. */
const NARROW_TAB = 54;
/** React Native maps `tab` to no iOS trait, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [width, setWidth] = useState<number>();
  const tabWidth = width && width / state.routes.length;

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.bar, { paddingBottom: insets.bottom, borderColor: colors.line }]}
    >
      <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.wash, { backgroundColor: colors.page }]} />
      {!!tabWidth && <TabGlow centre={(state.index + 0.5) * tabWidth} />}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof ICONS;
          const label = t(`common.tabs.${name}`);
          const isActive = index === state.index;
          const colour = isActive ? 'activeTab' : 'quiet';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              testID={`tab-${name}`}
              aria-selected={isActive}
              // The label does not scale, so iOS shows it enlarged on a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={isActive ? ICONS[name] : `${ICONS[name]}-outline`}
                size={24}
                colour={colour}
              />
              <Text
                colour={colour}
                allowFontScaling={false}
                numberOfLines={1}
                style={[
                  styles.label,
                  !!tabWidth && tabWidth < NARROW_TAB && styles.narrow,
                  isActive && styles.active,
                ]}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    overflow: 'hidden',
  },
  wash: { opacity: 0.88 },
  tabs: { flexDirection: 'row', height: size.tabBar },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 12, lineHeight: 15, letterSpacing: -0.1 },
  narrow: { fontSize: 10, letterSpacing: -0.2 },
  active: { fontWeight: '600' },
});
