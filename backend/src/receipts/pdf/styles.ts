import { palettes } from '@asara/contract/palette';
import { StyleSheet } from '@react-pdf/renderer';

const { text, quiet, line, blue, brass, brassText, page } = palettes.light;
const display = { fontFamily: 'Sora', fontWeight: 300, color: blue };
const rule = { borderBottomWidth: 0.5, borderBottomColor: line };

export const styles = StyleSheet.create({
  page: {
    paddingTop: 46,
    paddingBottom: 56,
    paddingHorizontal: 52,
    fontFamily: 'Heebo',
    fontSize: 10,
    color: text,
  },
  quiet: { color: quiet },
  strong: { fontWeight: 500 },
  overline: {
    marginBottom: 3,
    fontSize: 8,
    fontWeight: 500,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: brassText,
  },
  fill: { flex: 1 },

  letterhead: {
    flexDirection: 'row',
    gap: 24,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomColor: brass,
  },
  issuer: { fontSize: 15, fontWeight: 500, lineHeight: 1.3, color: blue },
  numbering: { alignItems: 'flex-end' },
  number: { marginTop: 3, fontSize: 12, fontWeight: 500 },

  // The right-hand column shows through the window of a DL envelope.
  opening: { flexDirection: 'row', gap: 20, minHeight: 104, marginTop: 42, paddingBottom: 14 },
  rightColumn: { width: 226 },
  title: { marginBottom: 4, fontSize: 21, letterSpacing: -0.5, ...display },
  replaces: { marginTop: 8, fontWeight: 500, color: brassText },
  donor: { fontSize: 12.5, fontWeight: 500 },
  address: { fontSize: 11, lineHeight: 1.35 },

  amount: {
    alignItems: 'center',
    gap: 3,
    marginBottom: 10,
    paddingVertical: 14,
    paddingHorizontal: 12,
    borderRadius: 10,
    backgroundColor: page,
    textAlign: 'center',
  },
  amountLabel: { fontSize: 9.5, color: quiet },
  total: { fontSize: 30, letterSpacing: -0.5, ...display },

  row: { flexDirection: 'row', paddingVertical: 2.5, ...rule },
  label: { width: 140, color: quiet },
  narrowLabel: { width: 90, color: quiet },
  gifts: { marginTop: 14, fontSize: 9 },
  columns: { flexDirection: 'row', gap: 39 },

  closing: { flexDirection: 'row', gap: 36, marginTop: 20 },
  signature: { width: 156, height: 52, marginVertical: 2 },
  footer: {
    position: 'absolute',
    bottom: 28,
    left: 52,
    right: 52,
    fontSize: 8,
    textAlign: 'center',
    color: quiet,
  },
});
