import { renderToStaticMarkup } from 'react-dom/server';
import type { CaughtMail, MailCatcher } from '../mailCatcher';
import { BusButton } from './BusButton';
import type { PanelTool } from './tool';

const SHOWN = 60;

export const signInPathOf = ({ links }: CaughtMail) => `/sign-in?${links[0]?.split('?')[1]}`;

const hasSignInLink = ({ links }: CaughtMail) => links[0]?.includes('/auth/link');

const OpenInAppButton = ({ mail }: { mail: CaughtMail }) => (
  <BusButton topic="openLink" payload={{ path: signInPathOf(mail) }}>
    Open in the app
  </BusButton>
);

/** A desktop browser has no handler for `asara://`, so a sign-in email gets a button that works. */
function renderMail(mail: CaughtMail): string {
  if (!hasSignInLink(mail)) return mail.html;
  const toolbar = renderToStaticMarkup(
    <aside style={{ marginTop: 32, textAlign: 'center', fontSize: 14 }}>
      <p>Dev panel: the link above needs a phone. For the app in this browser, use:</p>
      <OpenInAppButton mail={mail} />
    </aside>,
  );
  return mail.html.replace('</body>', () => `${toolbar}</body>`);
}

export const mailboxTool = ({ messages }: MailCatcher): PanelTool => ({
  title: 'Mailbox',
  render() {
    if (messages.length === 0) return <small>Mail that the server sends arrives here.</small>;
    return [...messages.entries()]
      .slice(-SHOWN)
      .reverse()
      .map(([index, mail]) => (
        <div className="row" key={index}>
          <div>
            <a href={`/mail/${index}`} target="_blank" rel="noreferrer">
              {mail.subject}
            </a>
            <small>{mail.to}</small>
            {mail.attachments.map(({ filename }, part) => (
              <a key={part} href={`/mail/${index}/${part}`} target="_blank" rel="noreferrer">
                {filename}
              </a>
            ))}
          </div>
          {hasSignInLink(mail) && <OpenInAppButton mail={mail} />}
        </div>
      ));
  },
  addRoutes(http) {
    http.get<{ Params: { index: number; part?: number } }>(
      '/mail/:index/:part?',
      ({ params }, reply) => {
        const mail = messages[params.index];
        if (!mail) return reply.callNotFound();
        const attachment = mail.attachments[params.part ?? -1];
        if (attachment) return reply.type(attachment.contentType).send(attachment.content);
        return reply.type('text/html; charset=utf-8').send(renderMail(mail));
      },
    );
  },
});
