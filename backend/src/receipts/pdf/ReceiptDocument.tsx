import { Document, Image, Page, Text, View } from '@react-pdf/renderer';
import { replaceUnsupportedGlyphs } from './printable';
import type { Sheet } from './sheet';
import { styles } from './styles';

const GIFTS_IN_ONE_COLUMN = 4;
const GIFTS_PER_PAGE = 64;
const STARTS_IN_HEBREW = /^\P{L}*\p{Script=Hebrew}/u;
const RIGHT_TO_LEFT = { direction: 'rtl', textAlign: 'left' } as const;

interface SheetProps {
  sheet: Sheet;
}

const Words = ({ as, children }: { as?: keyof typeof styles; children: string }) =>
  children ? (
    <Text
      fixed={as === 'footer'}
      style={{ ...(as && styles[as]), ...(STARTS_IN_HEBREW.test(children) && RIGHT_TO_LEFT) }}
    >
      {replaceUnsupportedGlyphs(children)}
    </Text>
  ) : null;

const Letterhead = ({ sheet }: SheetProps) => (
  <View style={styles.letterhead}>
    <View style={styles.fill}>
      <Words as="issuer">{sheet.issuer.name}</Words>
      <Words as="quiet">{sheet.issuer.address.join(', ')}</Words>
    </View>
    <View style={styles.numbering}>
      <Words as="number">{sheet.number}</Words>
      <Words as="quiet">{sheet.year}</Words>
    </View>
  </View>
);

const Opening = ({ sheet }: SheetProps) => (
  <View style={styles.opening}>
    <View style={styles.fill}>
      <Words as="title">{sheet.title}</Words>
      <Words as="quiet">{sheet.law}</Words>
      <Words as="replaces">{sheet.replaces}</Words>
    </View>
    <View style={styles.rightColumn}>
      <Words as="overline">{sheet.donorLabel}</Words>
      <Words as="donor">{sheet.donor.name}</Words>
      {sheet.donor.address.map((line, index) => (
        <Words key={index} as="address">
          {line}
        </Words>
      ))}
    </View>
  </View>
);

const inGroupsOf = <Item,>(size: number, items: Item[]) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size),
  );

/** Two columns keep a monthly donor's receipt to one sheet. */
const Gifts = ({ label, gifts }: { label: string; gifts: Sheet['gifts'] }) => {
  const columnCount = gifts.length > GIFTS_IN_ONE_COLUMN ? 2 : 1;
  return (
    <View style={styles.gifts} wrap={false}>
      <Words as="overline">{label}</Words>
      <View style={styles.columns}>
        {inGroupsOf(Math.ceil(gifts.length / columnCount), gifts).map((column, side) => (
          <View key={side} style={styles.fill}>
            {column.map(({ date, means, amount }, index) => (
              <View key={index} style={styles.row}>
                <Words as={columnCount === 1 ? 'label' : 'narrowLabel'}>{date}</Words>
                <Words as="fill">{means}</Words>
                <Words as="strong">{amount}</Words>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
};

const Closing = ({ sheet: { declaration, signed, signer } }: SheetProps) => (
  <View style={styles.closing} wrap={false}>
    <Words as="fill">{declaration}</Words>
    <View style={styles.rightColumn}>
      <Words as="quiet">{signed}</Words>
      {signer.signature ? (
        <Image src={signer.signature} style={styles.signature} />
      ) : (
        <View style={styles.signature} />
      )}
      <Words as="strong">{signer.name}</Words>
      <Words as="quiet">{signer.role}</Words>
    </View>
  </View>
);

export const ReceiptDocument = ({ sheet }: SheetProps) => {
  const title = `${sheet.title} · ${sheet.number}`;
  return (
    <Document
      title={title}
      author={sheet.issuer.name}
      creator="Asara"
      language={sheet.language}
      creationDate={new Date(sheet.issuedOn)}
    >
      <Page size="A4" style={styles.page}>
        <Words as="footer">{`${title} · ${sheet.issuer.name}`}</Words>
        <Letterhead sheet={sheet} />
        <Opening sheet={sheet} />
        <View style={styles.amount}>
          <Words as="amountLabel">{sheet.totalLabel}</Words>
          <Words as="total">{sheet.total}</Words>
          <Words as="strong">{sheet.totalInWords}</Words>
        </View>
        {sheet.facts.map(({ label, value }) => (
          <View key={label} style={styles.row}>
            <Words as="label">{label}</Words>
            <Words as="fill">{value}</Words>
          </View>
        ))}
        <Closing sheet={sheet} />
        {inGroupsOf(GIFTS_PER_PAGE, sheet.gifts).map((gifts, index) => (
          <Gifts key={index} label={sheet.giftsLabel} gifts={gifts} />
        ))}
      </Page>
    </Document>
  );
};
