import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useMemberships } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useGiftDraft, type GiftChoices } from '@/hooks/giving/useGiftDraft';
import type { Giving } from '@/hooks/giving/useGive';
import { useConnection } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { getRemainderCents, type GiftPurpose } from '@/lib/giving/giftDraft';
import { haptics } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n';
import { GiftAmount } from './GiftAmount';
import { MEANS_ICONS } from './GiftRow';

interface GiveFormProps {
  purpose: GiftPurpose;
  giving: Giving;
  choices: GiftChoices;
  onChoose(changes: GiftChoices): void;
}

export const GiveForm = ({ purpose, giving, choices, onChoose }: GiveFormProps) => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const { prompts } = useRuntime();
  const connection = useConnection();
  const memberships = useMemberships();
  const { draft: editedDraft, loadError } = useGiftDraft(purpose, choices);
  const draft = giving.submittedDraft ?? editedDraft;
  const { community, amountCents, offeredMeans, means } = draft;

  const recipients =
    purpose.kind === 'pledge' ? [community] : memberships.map((membership) => membership.community);
  const selectCommunity = (communityId: string) => {
    haptics.choose();
    onChoose({ communityId });
  };
  const submitForm = async () => {
    Keyboard.dismiss();
    const hasUndecidedRest =
      purpose.kind === 'box' && getRemainderCents(draft) > 0 && draft.keepsRest === undefined;
    if (!hasUndecidedRest) return giving.submitDraft(draft);

    // A second tap must not answer the open question by replacing it.
    if (prompts.question.get()) return;
    // The keyboard or a small screen can hide the switch, and the rest would be discarded unseen.
    const shouldEmptyBox = await prompts.ask(
      t('giving.give.restQuestion', {
        amount: euros(getRemainderCents(draft)),
        returnObjects: true,
      }),
    );
    onChoose({ keepsRest: !shouldEmptyBox });
    giving.submitDraft({ ...draft, keepsRest: !shouldEmptyBox });
  };
  const noMeans = offeredMeans?.length === 0 ? 'noMeans' : undefined;
  const disabledReason = connection === 'online' ? noMeans : connection;

  const footer = (
    <>
      <Problem
        message={
          giving.errorMessage ??
          (loadError && !disabledReason ? getErrorMessage(loadError) : undefined)
        }
      />
      <Button
        label={
          amountCents === null
            ? t('giving.give.chooseAmount')
            : t('giving.give.submit', { amount: euros(amountCents), community: community.name })
        }
        busy={!!giving.submittedDraft}
        disabled={!giving.submittedDraft && (!!disabledReason || amountCents === null || !means)}
        onPress={submitForm}
      />
      {disabledReason && (
        <Text variant="caption" colour="quiet" centred>
          {t(`giving.give.obstacle.${disabledReason}`)}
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
      <GiftAmount draft={draft} onChoose={onChoose} />
      <RowGroup title={t('giving.give.to')}>
        {recipients.map(({ id, name, city }) => (
          <Row
            key={id}
            title={name}
            subtitle={city}
            initialsOf={name}
            {...(recipients.length > 1 && {
              chosen: id === community.id,
              onPress: () => selectCommunity(id),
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
              onChoose={(choice) => onChoose({ means: choice })}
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
