import { setImmediate as nextTurn } from 'node:timers/promises';
import initSqlJs from 'sql.js';
import { vi } from 'vitest';
import { createQueue } from '@/lib/concurrency';
import { startPhoneNetwork } from './phoneNetwork';
import { test as base } from './serverTest';

const HOST_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const oneLaunchAtATime = createQueue();

/** A fresh copy of the app's modules, bound to one phone's native ones. */
const loadApp = (nativeModules) =>
  oneLaunchAtATime(() => {
    vi.resetModules();
    for (const [name, exported] of Object.entries(nativeModules)) vi.doMock(name, () => exported);
    return import('@/lib/runtime');
  });

function connectionTo(sqlite) {
  const getAllAsync = (text, values) =>
    sqlite
      .exec(text, values)
      .flatMap(({ columns, values: rows }) =>
        rows.map((row) => Object.fromEntries(row.map((cell, index) => [columns[index], cell]))),
      );
  return {
    getAllAsync,
    getFirstAsync: (text, values) => getAllAsync(text, values)[0] ?? null,
    execAsync: (text) => void sqlite.exec(text),
    runAsync(text, values) {
      sqlite.run(text, values);
      return getAllAsync('select last_insert_rowid() as lastInsertRowId, changes() as changes')[0];
    },
  };
}

/**
 * The app without its screens, in Node: all of `lib/` on a SQLite of its own, behind a network that
 * can fail. `phone.app` is the runtime, and a new one after each `restart()`.
 */
export async function startHeadlessPhone(server, { as, zone = 'Europe/Paris', device } = {}) {
  const sqlite = new (await initSqlJs()).Database();
  const network = await startPhoneNetwork(server.url);
  const stored = new Map();
  const read = (key) => stored.get(key) ?? null;
  const write = (key, value) => void stored.set(key, value);
  let launches = 0;

  async function restart() {
    const launch = ++launches;
    const apiUrl = network.connect();
    // Exporting closes and reopens the file, which ends an open transaction as a kill does.
    sqlite.export();

    /** Native calls take a turn of the event loop, and those of a killed app never return. */
    const native = (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          (...values) =>
            nextTurn().then(() =>
              launch === launches ? method(...values) : new Promise(() => {}),
            ),
        ]),
      );

    // Node's `Date` stays in the host's zone, as that of Hermes stays in the zone of its launch.
    let isLaunched = false;
    const { createRuntime } = await loadApp({
      'expo-sqlite': native({ openDatabaseAsync: () => native(connectionTo(sqlite)) }),
      'expo-crypto': { randomUUID: () => crypto.randomUUID() },
      'expo-localization': {
        getLocales: () => [{ languageTag: 'en' }],
        getCalendars: () => [{ timeZone: isLaunched ? phone.zone : HOST_ZONE }],
      },
      '@react-native-async-storage/async-storage': {
        default: native({ getItem: read, setItem: write }),
      },
    });
    isLaunched = true;

    const secureStore = native({ read, write, remove: (key) => void stored.delete(key) });
    phone.app = createRuntime({ apiUrl, secureStore, files: { clear() {} }, ...device });
    await phone.app.ready;
  }

  const phone = {
    zone,
    network,
    restart,
    async signIn(person) {
      const { user, token, refreshToken } = await server.signIn(person.email);
      await phone.app.account.enter({ user, token, refreshToken });
    },
    stop() {
      launches += 1;
      network.stop();
      sqlite.close();
    },
  };
  await restart();
  if (as) await phone.signIn(as);
  return phone;
}

/** The server's `test`, with `headlessPhone({ as })` to switch on a phone. */
export const test = base.extend({
  headlessPhone: async ({ server }, provide) => {
    const phones = [];
    await provide(async (options) => {
      const phone = await startHeadlessPhone(server, options);
      phones.push(phone);
      return phone;
    });
    for (const phone of phones) phone.stop();
  },
});
