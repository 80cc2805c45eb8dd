import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

export const MISSING_CHROMIUM_MESSAGE =
  'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable, and start again.';

export const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

/** Returns the executable that CHROMIUM_PATH names or, if it is unset, the first Chromium on PATH. */
export function findChromium(): string | null {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMAND_NAMES;
  return candidates.map(name => which.sync(name, { nothrow: true })).find(path => path !== null) ?? null;
}
