import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useConnection } from '@/hooks/useConnection';

export const GiveTheBox = () => {
  const { t } = useTranslation();
  const connection = useConnection();
  return (
    <View style={styles.action}>
      <Button
        label={t('box.give')}
        disabled={connection !== 'online'}
        onPress={() => router.navigate('/give')}
      />
      {connection !== 'online' && (
        <Text variant="caption" colour="quiet" centred>
          {t(`box.giveNeeds.${connection}`)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ action: { gap: space.sm } });
