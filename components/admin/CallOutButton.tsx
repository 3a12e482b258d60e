import { callOutObstacle, type CallOutObstacle } from '@asara/contract/rules/callOuts';
import { DAY, HOUR, MINUTE, SECOND } from '@asara/contract/rules/time';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';
import { useNow } from '@/hooks/useNow';
import { CallOutForm } from './CallOutForm';
import type { ServiceProps } from './serviceProps';

function waitInWords(wait: number, t: TFunction): string {
  // The clock is read to the second below, which would turn a wait of 15 minutes into 16.
  const left = Math.max(SECOND, wait - (wait % SECOND));
  if (left < MINUTE) return t('admin.wait.seconds', { number: left / SECOND });
  if (left < HOUR) return t('admin.wait.minutes', { number: Math.ceil(left / MINUTE) });
  if (left < 2 * DAY) return t('admin.wait.hours', { number: Math.round(left / HOUR) });
  return t('admin.wait.days', { number: Math.round(left / DAY) });
}

const obstacleInWords = (obstacle: CallOutObstacle, t: TFunction) =>
  'wait' in obstacle
    ? t(`admin.callOut.${obstacle.reason}`, { wait: waitInWords(obstacle.wait, t) })
    : t(`minyan.status.${obstacle.reason}`);

/** Opens the preview of a call-out, or says why none can go. */
export const CallOutButton = ({ service, community }: ServiceProps) => {
  const { t } = useTranslation();
  const words = useServiceLabels();
  const [isOpen, setIsOpen] = useState(false);
  const obstacle = callOutObstacle(service, useNow(service.lastCallOutAt ? SECOND : MINUTE));
  const whyNot = obstacle ? obstacleInWords(obstacle, t) : undefined;
  const close = () => setIsOpen(false);
  return (
    <>
      <Button
        compact
        disabled={!!obstacle}
        icon={obstacle ? 'time-outline' : 'megaphone-outline'}
        label={whyNot ?? t('admin.callOut.action')}
        hint={`${words.name(service)} ${service.localTime}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet isOpen={isOpen} onClose={close} title={t('admin.callOut.title')}>
        <CallOutForm service={service} community={community} whyNot={whyNot} onClose={close} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
