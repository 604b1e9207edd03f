// Gradle and Xcode run this from the project root before each release build.
import { existsSync, readFileSync } from 'node:fs';
import { findReleaseErrors } from './findReleaseErrors.js';

const DATASET_PATH = 'build/assets/dataset.json';

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

const errors = findReleaseErrors({
  dataset: existsSync(DATASET_PATH) ? readJson(DATASET_PATH) : null,
  hostUrl: readJson('app.json').hostUrl,
});
// Xcode lists the lines that start with "error:" as build errors.
for (const message of errors) console.error(`error: ${message}`);
process.exitCode = errors.length > 0 ? 1 : 0;
