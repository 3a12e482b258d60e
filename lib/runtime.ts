import { createAccount, idsOf } from './account/account';
import { createCredentials } from './account/credentials';
import { createSignIn } from './account/signIn';
import { createApi } from './api/api';
import { createTransport } from './api/transport';
import { createBox } from './box/box';
import { createBoxMirror } from './box/boxMirror';
import { createCoinSender } from './box/sendCoins';
import { createBoxSettingsSender } from './box/sendSettings';
import { isFreshMonthDays } from './calendar/calendarQueries';
import { createLocalDatabase } from './database/localDatabase';
import type { Device } from './device/device';
import { applyLanguage } from './i18n';
import { createAnswerSender } from './minyan/sendAnswers';
import { createOutbox } from './outbox/outbox';
import { createPrompts } from './prompts';
import { createReadCache } from './readCache';
import { createSettings } from './settings';

export type Runtime = ReturnType<typeof createRuntime>;

/** The app without its screens. Background tasks use it too, after awaiting `ready`. */
export function createRuntime(device: Device) {
  const settings = createSettings();
  const database = createLocalDatabase();
  const prompts = createPrompts();
  const { queries, restore } = createReadCache(database);

  const transport = createTransport(device.apiUrl);
  const credentials = createCredentials(device.secureStore, transport, () => {
    if (settings.get().user) void settings.change({ signInExpired: true });
  });
  const api = createApi(transport, credentials);

  const tools = { api, transport, queries, database, prompts };
  const boxMirror = createBoxMirror(api, database, settings);
  const outbox = createOutbox(database, {
    answer: createAnswerSender(tools),
    coin: createCoinSender(tools, boxMirror),
    boxSettings: createBoxSettingsSender(tools, boxMirror),
  });
  const account = createAccount({
    settings,
    credentials,
    database,
    queries,
    outbox,
    files: device.files,
  });

  async function load() {
    settings.subscribe(() => applyLanguage(settings.get().language));
    await Promise.all([settings.load(), restore()]);
    const { user } = settings.get();
    // With no user, tokens may be left from before a reinstall, or data from a sign-out cut short.
    if (!user) return account.clearLeftovers();
    await Promise.all([boxMirror.load(), outbox.openFor(idsOf(user))]);
  }

  return {
    ...tools,
    device,
    settings,
    outbox,
    account,
    box: createBox(boxMirror, outbox),
    signIn: createSignIn({ transport, api, settings, account }),
    ready: load(),
    /** Sends what waits, and reads again all that is in use. */
    async refresh() {
      await Promise.all([
        credentials.revokeGivenUp(),
        outbox.flush(),
        queries.invalidateQueries(
          { predicate: (query) => !isFreshMonthDays(query) },
          { cancelRefetch: false },
        ),
      ]);
    },
  };
}
