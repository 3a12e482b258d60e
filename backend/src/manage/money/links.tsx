import { useText } from '../frame/pageSettings';
import { useVisit } from '../frame/visit';
import { LinkButton } from '../ui/buttons';
import { moneyText } from './text';

export const ExportLink = ({ href }: { href: string }) => (
  <LinkButton look="soft" icon="download" href={href} label={useText(moneyText).export} />
);

/** Without `personId`, it leads to the step that asks who paid. */
export const PaymentLink = ({ personId, pledgeId }: { personId?: string; pledgeId?: string }) => {
  const { language, href } = useVisit();
  const path = personId ? `/money/people/${personId}/payment` : '/money/payment';
  return (
    <LinkButton
      icon="cash"
      href={href(path, { pledgeId })}
      label={moneyText[language].recordPayment}
    />
  );
};

export const StatementLink = ({ personId, name }: { personId: string; name: string }) => (
  <a href={useVisit().href(`/money/people/${personId}`)}>{name}</a>
);
