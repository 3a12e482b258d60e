import type { Attendee } from '@asara/contract/schemas/minyan';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TenBar } from '@/components/minyan/TenBar';
import { Screen } from '@/components/screen/Screen';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';
import { congregationQuery } from '@/lib/minyan/officialQueries';
import { searchByName } from '@/lib/minyan/searchByName';
import { CongregantRow } from './CongregantRow';
import { ManagedService } from './OfficialsOnly';
import type { ServiceProps } from './serviceProps';

interface CongregationProps extends ServiceProps {
  attendees?: Attendee[];
}

const Congregation = ({ service, community, attendees }: CongregationProps) => {
  const { t } = useTranslation();
  const words = useServiceLabels();
  const { today } = useCommunityTime(community);
  const congregation = useQuery(congregationQuery(useRuntime().api, community.id));
  const [typed, setTyped] = useState('');
  const found = searchByName(congregation.data ?? [], useDeferredValue(typed));

  return (
    <Screen
      leave="back"
      title={t('admin.onBehalf.heading')}
      subtitle={words.nameAndStart(service, today)}
      footer={<TenBar service={service} />}
      list={{
        data: found,
        keyExtractor: ({ personId }) => personId,
        renderItem: ({ item }) => (
          <CongregantRow
            serviceId={service.id}
            person={attendees?.find(({ personId }) => personId === item.personId) ?? item}
          />
        ),
      }}
    >
      <TextField
        label={t('admin.onBehalf.search')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
      />
      <Loaded query={congregation}>
        {() =>
          found.length === 0 && (
            <Text colour="quiet" centred>
              {t('admin.onBehalf.noMatch')}
            </Text>
          )
        }
      </Loaded>
    </Screen>
  );
};

export const AnswerForSomeoneScreen = () => (
  <ManagedService>
    {({ service, membership, attendees }) => (
      <Congregation service={service} community={membership.community} attendees={attendees} />
    )}
  </ManagedService>
);
