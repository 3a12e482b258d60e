import { can } from '@asara/contract/rules/roles';
import type { Membership } from '@asara/contract/schemas/communities';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMemberships } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useNoticePermission } from '@/hooks/notices/useNoticePermission';
import { useNotifySwitch } from '@/hooks/notices/useNotifySwitch';

const NotifyRow = ({ membership }: { membership: Membership }) => {
  const { t } = useTranslation();
  const { isOn, onChange } = useNotifySwitch(membership);
  const { name } = membership.community;
  const isCalled = can(membership.roles, 'receiveCallOuts');
  const standing = isOn ? 'on' : 'off';
  return (
    <SwitchRow
      initialsOf={name}
      title={name}
      subtitle={t(`notices.callOuts.${isCalled ? standing : 'membersOnly'}`)}
      isOn={isOn && isCalled}
      disabled={!isCalled}
      onChange={onChange}
    />
  );
};

export const NoticeSettings = () => {
  const { t } = useTranslation();
  const { push } = useRuntime().device;
  const { permission = 'granted', turnOn } = useNoticePermission();
  const footnote = [t('notices.alwaysTold'), !push && t('notices.byMail')]
    .filter(Boolean)
    .join(' ');
  return (
    <RowGroup title={t('notices.title')} footnote={footnote}>
      {permission !== 'granted' && (
        <Row
          icon="notifications-off-outline"
          title={t('notices.allow')}
          subtitle={t('notices.allowHint')}
          onPress={turnOn}
        />
      )}
      {useMemberships().map((membership) => (
        <NotifyRow key={membership.community.id} membership={membership} />
      ))}
    </RowGroup>
  );
};
