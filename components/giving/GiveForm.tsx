import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useMemberships } from '@/contexts/CommunityContext';
import { useGiftDraft } from '@/hooks/giving/useGiftDraft';
import type { Giving } from '@/hooks/giving/useGive';
import { useConnection } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import type { GiftPurpose } from '@/lib/giving/giftDraft';
import { haptics } from '@/lib/haptics';
import { explain } from '@/lib/i18n';
import { GiftAmount } from './GiftAmount';
import { MEANS_ICONS } from './GiftRow';

interface GiveFormProps {
  purpose: GiftPurpose;
  giving: Giving;
}

export const GiveForm = ({ purpose, giving }: GiveFormProps) => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const connection = useConnection();
  const memberships = useMemberships();
  const { draft: edited, choose, loadError } = useGiftDraft(purpose);
  const draft = giving.sending ?? edited;
  const { community, amountCents, offeredMeans, means } = draft;

  const recipients =
    purpose.kind === 'pledge' ? [community] : memberships.map((seat) => seat.community);
  const giveTo = (communityId: string) => {
    haptics.choose();
    choose({ communityId });
  };
  const noMeans = offeredMeans?.length === 0 ? 'noMeans' : undefined;
  const obstacle = connection === 'online' ? noMeans : connection;

  const footer = (
    <>
      <Problem
        message={giving.problem ?? (loadError && !obstacle ? explain(loadError) : undefined)}
      />
      <Button
        label={
          amountCents === null
            ? t('giving.give.chooseAmount')
            : t('giving.give.submit', { amount: euros(amountCents), community: community.name })
        }
        busy={!!giving.sending}
        disabled={!giving.sending && (!!obstacle || amountCents === null || !means)}
        onPress={() => giving.send(draft)}
      />
      {obstacle && (
        <Text variant="caption" colour="quiet" centred>
          {t(`giving.give.obstacle.${obstacle}`)}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      leave="cancel"
      title={t(`giving.give.title.${purpose.kind}`)}
      subtitle={purpose.kind === 'pledge' ? purpose.pledge.occasion : undefined}
      footer={footer}
    >
      <GiftAmount draft={draft} onChoose={choose} />
      <RowGroup title={t('giving.give.to')}>
        {recipients.map(({ id, name, city }) => (
          <Row
            key={id}
            title={name}
            subtitle={city}
            initialsOf={name}
            {...(recipients.length > 1 && {
              chosen: id === community.id,
              onPress: () => giveTo(id),
            })}
          />
        ))}
      </RowGroup>
      {offeredMeans && means && (
        <Section
          title={t('giving.give.by')}
          footnote={means === 'transfer' ? t('giving.give.transferNext') : undefined}
        >
          {offeredMeans.length > 1 ? (
            <Segmented
              label={t('giving.give.by')}
              choices={offeredMeans}
              chosen={means}
              labelOf={(choice) => t(`giving.means.${choice}`)}
              onChoose={(choice) => choose({ means: choice })}
            />
          ) : (
            <RowGroup>
              <Row icon={MEANS_ICONS[means]} title={t(`giving.means.${means}`)} />
            </RowGroup>
          )}
        </Section>
      )}
    </Screen>
  );
};
