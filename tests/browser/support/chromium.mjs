import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The installed browser, so that nothing has to be downloaded. */
export function findChromium() {
  const path = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error(`Install Chromium: none of ${NAMES.join(', ')} is on the PATH`);
  return path;
}
