import type { Receipt } from '@asara/contract/schemas/receipts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/theme';
import { useReceiptFile } from '@/hooks/giving/useReceiptFile';
import { useFormat } from '@/hooks/useFormat';

interface ReceiptRowProps {
  receipt: Receipt;
}

export const ReceiptRow = ({ receipt }: ReceiptRowProps) => {
  const { t } = useTranslation();
  const { euros, line } = useFormat();
  const { open, share, isBusy } = useReceiptFile(receipt);
  const { year, number } = receipt;
  return (
    <View style={styles.pair}>
      <View style={styles.opening}>
        <Row
          icon="document-text-outline"
          title={t('giving.receipts.of', { year })}
          subtitle={line(euros(receipt.totalCents), t('giving.receipts.number', { number }))}
          trailing={false}
          onPress={open}
        />
      </View>
      <Touchable
        aria-label={t('giving.receipts.share', { number })}
        aria-busy={isBusy}
        onPress={share}
        style={styles.sharing}
      >
        {isBusy ? <Spinner /> : <Icon name="share-outline" size={22} />}
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  opening: { flex: 1 },
  sharing: { width: size.button, alignItems: 'center', justifyContent: 'center' },
});
