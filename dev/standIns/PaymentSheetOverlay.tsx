import { palettes } from '@asara/contract/palette';
import { formatEuros } from '@asara/contract/rules/money';
import { Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { useStore } from '@/contexts/RuntimeContext';
import { shownPayment } from './paymentSheet';

/** Stands where a payment provider's own sheet would. */
export const PaymentSheetOverlay = () => {
  const payment = useStore(shownPayment);
  const colors = palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  if (!payment) return null;
  const amount = formatEuros(payment.amountCents, payment.language);
  const action = (label: string, onPress: () => void, color: string, backgroundColor?: string) => (
    <Pressable
      role="button"
      disabled={payment.isPaying}
      onPress={onPress}
      style={[styles.action, { backgroundColor }]}
    >
      <Text style={[styles.strong, { color }]}>{label}</Text>
    </Pressable>
  );

  return (
    <View role="dialog" aria-modal aria-label="Payment" style={styles.scrim}>
      <View style={[styles.sheet, { backgroundColor: colors.card }]}>
        <Text style={[styles.payee, { color: colors.text }]}>{payment.communityName}</Text>
        <Text style={{ color: colors.quiet }}>
          Stand-in for the payment sheet. No money moves, and the dev panel chooses how it ends.
        </Text>
        <Text style={[styles.card, { color: colors.text, borderColor: colors.line }]}>
          Test card •••• 1818
        </Text>
        {action(
          payment.isPaying ? 'Paying…' : `Pay ${amount}`,
          payment.pay,
          colors.onBlue,
          colors.blue,
        )}
        {action('Dismiss', payment.dismiss, colors.blue)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, justifyContent: 'flex-end', backgroundColor: '#0008' },
  sheet: { gap: 10, padding: 20, borderTopLeftRadius: 18, borderTopRightRadius: 18 },
  payee: { fontSize: 20, fontWeight: '600' },
  card: { marginVertical: 6, padding: 16, borderWidth: 1, borderRadius: 10, fontSize: 17 },
  action: { minHeight: 50, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  strong: { fontSize: 17, fontWeight: '600' },
});
