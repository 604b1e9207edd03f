import which from 'which';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright launch options for the Chromium at `CHROMIUM_PATH`, or else the one on `PATH`. */
export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? PROGRAM_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`None of ${PROGRAM_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
  return { executablePath };
}
