import { ANSWER_STATES } from '@asara/contract/rules/minyan';
import type { Context } from '../context';
import { composeMail } from '../mail/composeMail';
import type { Mail } from '../mail/mailer';
import type { Addressee } from './addressees';
import { answerPath, OPEN_PATH, switchPath } from './mailLinks';
import type { NoticeContent, NoticeKind } from './noticeKind';
import { noticeText } from './text';

export function composeNoticeMail(
  { publicUrl, secret }: Context,
  kind: NoticeKind,
  { title, body, path, answerServiceId, mail = {} }: NoticeContent,
  to: Addressee & { email: string },
): Mail {
  const text = noticeText[to.language];
  const { attachments, ...ownWords } = mail;
  const switchUrl = kind.followsNotifySwitch && publicUrl + switchPath(secret, to);

  function buttons() {
    if (to.removedAt) return [];
    if (answerServiceId) {
      const page = publicUrl + answerPath(secret, to, answerServiceId);
      return ANSWER_STATES.map((state) => ({
        label: text.answers[state],
        url: `${page}?state=${state}`,
      }));
    }
    const url = `${publicUrl}${OPEN_PATH}?${new URLSearchParams({ path })}`;
    return to.userId ? [{ label: text.open, url }] : [];
  }

  return {
    ...composeMail(to.email, {
      language: to.language,
      subject: title,
      heading: title,
      paragraphs: [body],
      ...ownWords,
      buttons: buttons(),
      footnote: text.sentTo(to.name, to.communityName),
      ...(switchUrl && { footLink: { label: text.turnOff, url: switchUrl } }),
    }),
    attachments,
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(switchUrl && {
        'List-Unsubscribe': `<${switchUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
  };
}
