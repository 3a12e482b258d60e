import { useTranslation } from 'react-i18next';
import { useWaiting } from '../useWaiting';

/** "Not sent yet: 2 coins, 1 answer.", or null when the server has everything. */
export function useUnsentWarning(): string | null {
  const { t } = useTranslation();
  const coins = useWaiting('coin').length;
  const answers = useWaiting('answer').length;
  const what = [
    coins && t('settings.unsent.coin', { count: coins }),
    answers && t('settings.unsent.answer', { count: answers }),
  ]
    .filter(Boolean)
    .join(', ');
  return what ? t('settings.unsent.warning', { what }) : null;
}
