import { button, openTab, passTime } from './gestures';

export const ownerPrompt = (page) => page.getByRole('alertdialog');
export const passPrompt = (page) => button(ownerPrompt(page), 'Recognise me').click();
export const lockSwitch = (page) =>
  page.getByRole('switch', { name: 'Lock with face or fingerprint' });

export async function turnLockOn(page) {
  await openTab(page, 'Settings');
  await lockSwitch(page).click();
  await passPrompt(page);
  await lockSwitch(page).and(page.locator(':checked')).waitFor();
}

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

export const leaveApp = (page) => setVisibility(page, 'hidden');
export const returnToApp = (page) => setVisibility(page, 'visible');

export async function stayAway(milliseconds, server, page) {
  await leaveApp(page);
  await passTime(milliseconds, server, page);
  await returnToApp(page);
}

/** Runs in the page. From then on, `wordsSeen` gives those of the words that were ever in the DOM. */
export function watchForWords(words) {
  globalThis.seen = new Set();
  const look = () => {
    for (const word of words)
      if (document.body?.innerHTML.includes(word)) globalThis.seen.add(word);
  };
  look();
  new MutationObserver(look).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributes: true,
  });
}

export const wordsSeen = (page) => page.evaluate(() => [...globalThis.seen]);
