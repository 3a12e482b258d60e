import type { BoxGift } from '@asara/contract/schemas/box';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useConnection } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';

interface GiveTheBoxProps {
  pendingGifts: BoxGift[];
}

/** The gifts that are on their way, and the way to another. */
export const GiveTheBox = ({ pendingGifts }: GiveTheBoxProps) => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const connection = useConnection();
  return (
    <>
      {pendingGifts.length > 0 && (
        <RowGroup>
          {pendingGifts.map(({ id, boxCents, communityName }) => (
            <Row
              key={id}
              icon="hourglass-outline"
              title={t('box.onItsWay', { amount: euros(boxCents) })}
              subtitle={t('box.onItsWayTo', { community: communityName })}
              onPress={() => router.push(`/gift/${id}`)}
            />
          ))}
        </RowGroup>
      )}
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
    </>
  );
};

const styles = StyleSheet.create({ action: { gap: space.sm } });
