import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueue } from '../concurrency';

const KEY = 'noticesHandled';
const REMEMBERED = 100;
const inTurn = createQueue();

/** Does the work unless it was done under this name, in this run of the app or an earlier one. */
export const runOnce = (name: string, work: () => Promise<unknown>) =>
  inTurn(async () => {
    const done: string[] = JSON.parse((await AsyncStorage.getItem(KEY)) ?? '[]');
    if (done.includes(name)) return;
    await work();
    await AsyncStorage.setItem(KEY, JSON.stringify([...done, name].slice(-REMEMBERED)));
  });

export const clearRunOnceHistory = () => inTurn(() => AsyncStorage.removeItem(KEY));
