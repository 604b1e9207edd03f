// `npm run licenses`: rewrites the list that the credits screen shows, from the packages that the app depends on.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'App/features/settings/licenses.json';

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

function describePackage(name) {
  const directory = path.join('node_modules', name);
  const licenseFileName = readdirSync(directory).find(fileName => /^licen[cs]e/i.test(fileName));
  const licenseText = licenseFileName ? readFileSync(path.join(directory, licenseFileName), 'utf8') : '';
  const copyright = licenseText.match(/^\s*Copyright (\(c\)|©|\d).*$/im)?.[0].trim() ?? null;
  return { name, license: readJson(path.join(directory, 'package.json')).license, copyright };
}

const packages = Object.keys(readJson('package.json').dependencies).map(describePackage);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(packages, null, 2)}\n`);
