import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { useConnection } from '@/hooks/useConnection';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { getErrorMessage } from '@/lib/i18n';

interface PlaceholderRowProps {
  error: unknown;
  failure: string;
  onRetry(): void;
}

/** Holds the place of rows that have not come from the server. */
export const PlaceholderRow = ({ error, failure, onRetry }: PlaceholderRowProps) => {
  const { t } = useTranslation();
  const bannerExplains = useConnection() !== 'online';
  const isSlow = useDelayedFlag(!error);
  if (!error)
    return <Row title={t('common.loading')} colour="quiet" trailing={isSlow && <Spinner />} />;
  return (
    <Row
      title={failure}
      subtitle={bannerExplains ? t('common.tryAgain') : getErrorMessage(error)}
      trailing={<Icon name="refresh" />}
      onPress={onRetry}
    />
  );
};
