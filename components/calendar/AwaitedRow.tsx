import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { useConnection } from '@/hooks/useConnection';
import { useLasting } from '@/hooks/useLasting';
import { explain } from '@/lib/i18n';

interface AwaitedRowProps {
  error: unknown;
  failure: string;
  onRetry(): void;
}

/** Holds the place of rows that have not come from the server. */
export const AwaitedRow = ({ error, failure, onRetry }: AwaitedRowProps) => {
  const { t } = useTranslation();
  const bannerExplains = useConnection() !== 'online';
  const isSlow = useLasting(!error);
  if (!error)
    return <Row title={t('common.loading')} colour="quiet" trailing={isSlow && <Spinner />} />;
  return (
    <Row
      title={failure}
      subtitle={bannerExplains ? t('common.tryAgain') : explain(error)}
      trailing={<Icon name="refresh" />}
      onPress={onRetry}
    />
  );
};
