import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/components/screen/TopBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useTheme } from '@/contexts/ThemeContext';
import { ManagementView } from './ManagementView';

/** A swipe from the edge goes back a page, and must not close the whole area. */
const OPTIONS = { gestureEnabled: false, animation: 'slide_from_bottom' } as const;

export const ManagementScreen = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A tapped notification may switch community while a form is half filled in here.
  const [community] = useState(useActiveMembership().community);
  const [attempt, setAttempt] = useState(0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <Stack.Screen options={OPTIONS} />
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={[styles.bar, { borderColor: colors.line }]}>
          <View style={styles.fill}>
            <Text variant="figure" role="heading" numberOfLines={1}>
              {t('manage.title')}
            </Text>
            <Text variant="caption" colour="quiet" numberOfLines={1}>
              {community.name}
            </Text>
          </View>
          <Button compact variant="plain" label={t('common.close')} onPress={goBack} />
        </View>
        <ManagementView
          key={attempt}
          communityId={community.id}
          onRetry={() => setAttempt(attempt + 1)}
        />
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.xs,
    paddingVertical: 6,
    paddingStart: space.gutter,
    paddingEnd: 6,
    borderBottomWidth: 1,
  },
});
