import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

const readText = relativePath => readFileSync(new URL(relativePath, import.meta.url), 'utf8');

export const taxonomy = JSON.parse(readText('../../content/taxonomy.json'));
export const labelsByPolityId = {
  ...parse(readText('./chineseStates.yaml')),
  ...parse(readText('./worldStates.yaml')),
};
export const countries = parse(readText('./countries.yaml'));
export const termsByFieldId = parse(readText('./fields.yaml'));
