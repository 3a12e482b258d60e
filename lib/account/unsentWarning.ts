import { i18n } from '../i18n';
import { entriesOf, type Outbox } from '../outbox/outbox';

/** "Not sent yet: 2 coins, 1 answer.", or null when the server has everything. */
export async function unsentWarning(outbox: Outbox): Promise<string | null> {
  const unsent = await outbox.onceSaved();
  const what = (['coin', 'answer'] as const)
    .map((kind) => ({ kind, count: entriesOf(unsent, kind).length }))
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => i18n.t(`settings.unsent.${kind}`, { count }))
    .join(', ');
  return what ? i18n.t('settings.unsent.warning', { what }) : null;
}
