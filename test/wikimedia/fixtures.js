import {
  createEntity,
  createItemStatements,
  createStatement,
  createTimeStatement,
} from './entityFactories.js';

const [TANG, ROME, POET, EMPEROR, UNMAPPED_STATE] = ['Q901', 'Q902', 'Q903', 'Q904', 'Q905'];
const MALE = 'Q6581097';

export const ENTITIES = [
  createEntity({ id: TANG, labels: { en: 'Tang dynasty' } }),
  createEntity({ id: ROME, labels: { en: 'Ancient Rome' } }),
  createEntity({ id: POET, labels: { en: 'poet' } }),
  createEntity({ id: EMPEROR, labels: { en: 'Roman emperor', zh: '羅馬皇帝' } }),
  createEntity({ id: UNMAPPED_STATE, labels: { en: 'Nanzhao' } }),
  createEntity({
    id: 'Q101',
    labels: { zh: '李白', en: 'Li Bai' },
    descriptions: { 'zh-hant': '唐代詩人' },
    sitelinkCount: 9,
    claims: {
      P18: [createStatement('Li Bai.png')],
      P21: createItemStatements(MALE),
      P27: createItemStatements(TANG),
      P40: createItemStatements('Q102'),
      P106: createItemStatements(POET),
      P569: [createTimeStatement(701)],
      P570: [createTimeStatement(762)],
      P1782: [createStatement('太白')],
    },
  }),
  createEntity({
    id: 'Q102',
    labels: { zh: '李伯禽' },
    claims: { P22: createItemStatements('Q101'), P27: createItemStatements(TANG) },
  }),
  createEntity({
    id: 'Q103',
    labels: { 'zh-hant': '奧古斯都', en: 'Augustus' },
    sitelinkCount: 20,
    claims: {
      P18: [createStatement('Augustus.png')],
      P27: createItemStatements(ROME),
      P39: createItemStatements(EMPEROR),
      P569: [createTimeStatement(-63)],
      P570: [createTimeStatement(14)],
    },
  }),
  createEntity({
    id: 'Q104',
    labels: { zh: '皮逻阁' },
    claims: { P27: createItemStatements(UNMAPPED_STATE), P569: [createTimeStatement(697)] },
  }),
];

/** Q198 redirects to Q101, and Q199 was deleted after the query service listed it. */
export const REDIRECTS = { Q198: 'Q101' };
export const LISTED_PEOPLE = [
  { id: 'Q101', birthYear: 701 },
  { id: 'Q102', stateLabel: 'Tang dynasty' },
  { id: 'Q103', birthYear: -63 },
  { id: 'Q104', birthYear: 697 },
  { id: 'Q198', birthYear: 701 },
  { id: 'Q199', birthYear: 800 },
];

export const METADATA_BY_TITLE = {
  'File:Augustus.png': { LicenseShortName: { value: 'CC BY-NC 4.0' }, Artist: { value: 'A museum' } },
  'File:Li Bai.png': {
    LicenseShortName: { value: 'Public domain' },
    Artist: { value: '<a href="/k">Liang Kai</a>' },
  },
};
