import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

const ROWS_AT_FIRST = 4;
const ROWS_PER_STEP = 25;

interface RecordGroupProps<Item> {
  title: string;
  empty: string;
  items: Item[];
  /** The leading items that still call for something, and so are never folded away. */
  waitingCount?: number;
  children(item: Item): ReactNode;
}

/** The first few rows of a list that grows with the years. */
export const RecordGroup = <Item extends { id: string }>({
  title,
  empty,
  items,
  waitingCount = 0,
  children,
}: RecordGroupProps<Item>) => {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(0);
  const room = Math.max(ROWS_AT_FIRST, waitingCount) + unfolded;
  // One last row takes no more room than the button that would unfold it.
  const shown = items.length > room + 1 ? room : items.length;
  return (
    <RowGroup title={title}>
      {items.length === 0 && <Row title={empty} colour="quiet" />}
      {items.slice(0, shown).map((item) => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
      {items.length > shown && (
        <Button
          compact
          variant="plain"
          label={t('giving.showMore', { count: items.length - shown })}
          hint={title}
          onPress={() => setUnfolded(unfolded + ROWS_PER_STEP)}
        />
      )}
    </RowGroup>
  );
};
