import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { hashContent, listFiles, readJsonIfPresent, writeJson, writeOutput } from './files.js';
import { resolveProjectPath } from './paths.js';

const resolveFont = weight =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-serif-sc/${weight}/NotoSerifSC_${weight}.ttf`,
  );

export const SOURCE_FONT_PATHS = {
  'NotoSerifSC-Regular.ttf': resolveFont('400Regular'),
  'NotoSerifSC-Bold.ttf': resolveFont('700Bold'),
};

/** Interface messages, and the labels that rules and queries compose: relations, reign years, fallback summaries. */
const INTERFACE_TEXT_DIRECTORIES = ['App/i18n', 'App/domain', 'App/data/queries'].map(resolveProjectPath);

/** Latin letters, for players' names and for the capitals of pinyin. */
const LATIN_CHARACTERS = String.fromCodePoint(
  ...Array.from({ length: 0x1dd - 0x20 }, (_, index) => 0x20 + index),
);

async function readInterfaceText() {
  const filePaths = await Promise.all(
    INTERFACE_TEXT_DIRECTORIES.map(directory => listFiles(directory, /\.js(on)?$/)),
  );
  return (await Promise.all(filePaths.flat().map(filePath => readFile(filePath, 'utf8')))).join('');
}

/** Writes font subsets that cover `contentCharacters` and the interface text, unless the current ones already do. */
export async function buildFonts({ contentCharacters, outputDirectory, cacheDirectory, log }) {
  const characters = [...new Set(contentCharacters + LATIN_CHARACTERS + (await readInterfaceText()))]
    .sort()
    .join('');
  const inputHash = hashContent(characters);
  const cachePath = path.join(cacheDirectory, 'fonts.json');
  const hasOutputs = Object.keys(SOURCE_FONT_PATHS).every(name =>
    existsSync(path.join(outputDirectory, name)),
  );
  if (hasOutputs && (await readJsonIfPresent(cachePath))?.inputHash === inputHash) return;

  log(`Subsetting the fonts to ${[...characters].length} characters`);
  for (const [fileName, sourcePath] of Object.entries(SOURCE_FONT_PATHS)) {
    const subset = await subsetFont(await readFile(sourcePath), characters, { targetFormat: 'truetype' });
    await writeOutput(path.join(outputDirectory, fileName), subset);
  }
  await writeJson(cachePath, { inputHash });
}
