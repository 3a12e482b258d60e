import { id } from '@asara/contract/schemas/fields';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/feature';
import { sendPage } from '../../pages/Document';
import { SmallPage } from '../../pages/SmallPage';
import { getLinkRecipient, switchPath } from '../mailLinks';
import { setNotify } from '../notifySwitch';
import { noticeText } from '../text';
import type { Addressee } from '../addressees';

const PATH = '/call-outs/:personId/:key';
const schema = {
  hide: true,
  params: z.object({ personId: id, key: z.string() }),
  querystring: z.object({ turn: z.enum(['on', 'off']).default('off') }),
};

const SwitchPage = ({ holder, secret }: { holder: Addressee; secret: string }) => {
  const { language, notify, name, communityName } = holder;
  const text = noticeText[language];
  return (
    <SmallPage language={language} title={notify ? text.areOn : text.areOff}>
      <p className="quiet">{(notify ? text.whileOn : text.whileOff)(name, communityName)}</p>
      <form method="post" action={`${switchPath(secret, holder)}?turn=${notify ? 'off' : 'on'}`}>
        <button className={notify ? 'button' : 'button soft'}>
          {notify ? text.turnOff : text.turnOn}
        </button>
      </form>
    </SmallPage>
  );
};

/** Turns a person's call-outs off, and on again. Loading it changes nothing. */
export function addSwitchPage(routes: Routes, context: Context) {
  // A mail app's own unsubscribe button posts here too (RFC 8058), and may not be redirected.
  routes.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, async () => null);

  routes.route({
    method: ['GET', 'POST'],
    url: PATH,
    schema,
    async handler({ method, params, query }, reply) {
      const holder = await getLinkRecipient(context, params);
      if (method === 'POST') {
        holder.notify = query.turn === 'on';
        await setNotify(context, [holder.personId], holder.notify);
      }
      return sendPage(reply, <SwitchPage holder={holder} secret={context.secret} />);
    },
  });
}
