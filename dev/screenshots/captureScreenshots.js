// Captures every scene in scenes/ into build/screenshots. Each option takes a comma-separated list:
//   npm run screenshots -- --scenes timeline,search --widths 390 --schemes dark --languages en
// A scene is selected by the start of its name. Set PREVIEW_URL to use a preview that is already running.
import { chromium } from '@playwright/test';
import { readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createI18n } from '../../App/i18n/createI18n.js';
import { getChromiumLaunchOptions } from '../browser/chromium.js';
import { startPreview } from '../browser/startPreview.js';

const HEIGHTS_BY_WIDTH = { 320: 568, 390: 844, 820: 1180, 1180: 820 };
const LOCALES = { 'zh-Hans': 'zh-CN', 'zh-Hant': 'zh-TW', en: 'en-US' };
const SETTLE_DELAY_MS = 600;

const { values: options } = parseArgs({
  options: {
    scenes: { type: 'string', default: '' },
    widths: { type: 'string', default: Object.keys(HEIGHTS_BY_WIDTH).join() },
    schemes: { type: 'string', default: 'light,dark' },
    languages: { type: 'string', default: Object.keys(LOCALES).join() },
    output: { type: 'string', default: 'build/screenshots' },
  },
});

/** A scene is `{name, path, prepare?}`. `prepare({page, t})` brings the loaded page into the state to capture. */
async function loadScenes() {
  const fileNames = await readdir(new URL('scenes', import.meta.url));
  const modules = await Promise.all(fileNames.map(fileName => import(`./scenes/${fileName}`)));
  const prefixes = options.scenes.split(',');
  return modules
    .flatMap(module => module.SCENES)
    .filter(scene => prefixes.some(prefix => scene.name.startsWith(prefix)));
}

async function captureScene(browser, baseURL, { scene, width, colorScheme, language }) {
  const fileName = `${scene.name}.${width}.${colorScheme}.${language}.png`;
  const page = await browser.newPage({
    baseURL,
    colorScheme,
    locale: LOCALES[language],
    viewport: { width: Number(width), height: HEIGHTS_BY_WIDTH[width] },
    deviceScaleFactor: width < 768 ? 2 : 1.5,
  });
  page.on('pageerror', error => console.error(`${fileName}: ${error.stack}`));
  page.on(
    'console',
    message => message.type() === 'error' && console.error(`${fileName}: ${message.text()}`),
  );
  try {
    await page.goto(scene.path);
    await page.getByRole('button').filter({ visible: true }).first().waitFor();
    await scene.prepare?.({ page, t: createI18n(language).t });
  } catch (error) {
    console.error(`${fileName}: ${error.message}`);
    process.exitCode = 1;
  }
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${options.output}/${fileName}` });
  await page.close();
}

const scenes = await loadScenes();
const shots = scenes.flatMap(scene =>
  options.widths
    .split(',')
    .flatMap(width =>
      options.schemes
        .split(',')
        .flatMap(colorScheme =>
          options.languages.split(',').map(language => ({ scene, width, colorScheme, language })),
        ),
    ),
);

const preview = await startPreview();
const browser = await chromium.launch(getChromiumLaunchOptions());
for (const shot of shots) await captureScene(browser, preview.url, shot);
await browser.close();
await preview.close();
console.log(`Saved ${shots.length} screenshots in ${options.output}.`);
