import { takesAnswers } from '@asara/contract/rules/minyan';
import type { Membership } from '@asara/contract/schemas/communities';
import { usePrefetchQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagementRow } from '@/components/manage/ManagementRow';
import { ScheduleRow } from '@/components/schedule/ScheduleRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/hooks/minyan/useServices';
import { recentServicesQuery } from '@/lib/minyan/officialQueries';
import { PanelCard } from './PanelCard';

const SHOWN_AT_FIRST = 4;
const SHOWN_PER_TAP = 10;

interface MinyanPanelProps {
  membership: Membership;
}

export const MinyanPanel = ({ membership }: MinyanPanelProps) => {
  const { t } = useTranslation();
  const services = useServices(membership);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  // "New service" then opens with its defaults at once.
  usePrefetchQuery(recentServicesQuery(useRuntime().api, membership.community.id));

  const short = services.data?.filter(({ status }) => status === 'scheduled') ?? [];
  return (
    <>
      <Loaded query={services}>
        {(all) =>
          short.length === 0 &&
          (all.some(({ status }) => takesAnswers(status)) ? (
            <EmptyState icon="checkmark-done" {...t('admin.allSecured', { returnObjects: true })} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('minyan.empty')}
              message={t('admin.emptyHint')}
            />
          ))
        }
      </Loaded>
      {short.slice(0, shown).map((service, index) => (
        <Section key={service.id} title={index === 0 ? t('admin.notSecured') : undefined}>
          <PanelCard service={service} community={membership.community} />
        </Section>
      ))}
      {short.length > shown && (
        <Button
          compact
          variant="soft"
          icon="chevron-down"
          label={t('admin.showLater', { number: short.length - shown })}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
      <RowGroup>
        <ScheduleRow communityId={membership.community.id} />
        <ManagementRow />
      </RowGroup>
    </>
  );
};
