const LOCK_NAME = 'asara-database';

/** Calls `startApp` once no other tab runs the app: a browser lets one tab open the SQLite file. */
export function runInSingleTab(startApp: () => void) {
  const message = document.createElement('p');
  message.textContent =
    'Asara is open in another tab, and starts here when that tab closes. ' +
    'For a second user, open a private window.';
  message.style.cssText = 'margin: 48px 24px; text-align: center; font: 17px system-ui';

  function startAndHoldLock() {
    message.remove();
    startApp();
    return new Promise(() => {});
  }

  void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
    if (lock) return startAndHoldLock();
    document.body.prepend(message);
    return navigator.locks.request(LOCK_NAME, startAndHoldLock);
  });
}
