import { inGroupsOfFour } from '@asara/contract/rules/giving';
import type { Transfer } from '@asara/contract/schemas/giving';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useFormat } from '@/hooks/useFormat';
import { haptics } from '@/lib/haptics';

const QR_SIZE = 216;

interface CopyRowProps {
  field: 'holder' | 'iban' | 'bic' | 'amount' | 'reference';
  value: string;
  shown?: string;
}

const CopyRow = ({ field, value, shown = value }: CopyRowProps) => {
  const { t } = useTranslation();
  const { prompts } = useRuntime();
  const copy = async () => {
    if (!(await setStringAsync(value)))
      return prompts.showToast({ message: t('errors.unexpected'), tone: 'problem' });
    haptics.choose();
    prompts.showToast({ message: t('giving.transfer.copied', { value: shown }), tone: 'done' });
  };
  return (
    <Touchable onPress={copy} accessibilityHint={t('giving.transfer.copyHint')} style={styles.row}>
      <View style={styles.words}>
        <Text variant="caption" colour="quiet">
          {t(`giving.transfer.${field}`)}
        </Text>
        <Text variant="strong">{shown}</Text>
      </View>
      <Icon name="copy-outline" />
    </Touchable>
  );
};

interface TransferDetailsProps {
  query: { data: Transfer | null | undefined; error: unknown; refetch(): unknown };
  amountCents: number;
}

export const TransferDetails = ({ query, amountCents }: TransferDetailsProps) => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const amount = euros(amountCents);
  // A bank's amount field takes digits and the decimal mark alone.
  const bareAmount = amount.replace(/[^\d.,]|[.,](?=\d{3})/g, '');

  return (
    <Loaded query={query}>
      {(transfer) =>
        transfer ? (
          <>
            <RowGroup
              title={t('giving.transfer.details')}
              footnote={t('giving.transfer.useReference')}
            >
              <CopyRow field="holder" value={transfer.holder} />
              <CopyRow field="iban" value={transfer.iban} shown={inGroupsOfFour(transfer.iban)} />
              {!!transfer.bic && <CopyRow field="bic" value={transfer.bic} />}
              <CopyRow field="amount" value={bareAmount} shown={amount} />
              <CopyRow
                field="reference"
                value={transfer.reference}
                shown={inGroupsOfFour(transfer.reference)}
              />
            </RowGroup>
            <Card padded>
              <View accessible role="img" aria-label={t('giving.transfer.qr')} style={styles.qr}>
                <SvgXml xml={transfer.qrSvg} width={QR_SIZE} height={QR_SIZE} />
              </View>
              <Text variant="caption" colour="quiet" centred>
                {t('giving.transfer.scan')}
              </Text>
            </Card>
          </>
        ) : (
          <Banner icon="information-circle-outline" message={t('giving.transfer.noAccount')} />
        )
      }
    </Loaded>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  qr: { alignSelf: 'center', borderRadius: radius.tile, overflow: 'hidden' },
});
