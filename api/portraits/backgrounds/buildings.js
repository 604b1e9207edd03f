/** Built backgrounds. A vocabulary value such as `palace` is drawn in the architecture of the figure's region. */
import {
  drawBanners,
  drawCityWall,
  drawKeep,
  drawPagoda,
  drawPalace,
  drawThroneHall,
  drawTiledTown,
} from './chineseBuildings.js';
import { drawStudy } from './study.js';
import {
  drawCastle,
  drawCity,
  drawClassicalPalace,
  drawColumns,
  drawDomes,
  drawPyramids,
  drawRamparts,
  drawStandards,
} from './worldBuildings.js';

const DOMED_POLITIES = [
  'byzantium',
  'early_caliphates',
  'abbasid',
  'ottoman',
  'iran',
  'middle_east',
  'inner_asia',
  'mughal',
  'south_asia',
  'maurya',
];
const WALLED_POLITIES = ['mesopotamia', 'ancient_near_east', 'africa', 'inca'];
const PYRAMID_POLITIES = ['ancient_egypt', 'mesoamerica'];
const MODERN_CITY_YEAR = 1860;
const REPUBLIC_YEAR = 1905;

function selectPalace({ isEastAsian, polity, year }, random) {
  if (isEastAsian) return random.pickItem([drawPalace, drawThroneHall]);
  if (DOMED_POLITIES.includes(polity)) return drawDomes;
  if (WALLED_POLITIES.includes(polity)) return drawRamparts;
  if (PYRAMID_POLITIES.includes(polity)) return drawPyramids;
  return year < 500 ? drawColumns : drawClassicalPalace;
}

function selectCity(subject, random) {
  if (subject.year > MODERN_CITY_YEAR) return drawCity;
  if (subject.isEastAsian) return drawTiledTown;
  const drawRegional = selectPalace(subject, random);
  return drawRegional === drawClassicalPalace ? drawCity : drawRegional;
}

const drawSelected = select => (scenery, random, subject) =>
  select(subject, random)(scenery, random, subject);

export const BUILDINGS = {
  palace: drawSelected(selectPalace),
  city: drawSelected(selectCity),
  city_wall: drawSelected(({ isEastAsian }) => (isEastAsian ? drawCityWall : drawRamparts)),
  banners: drawSelected(({ isEastAsian, year }) =>
    isEastAsian && year < REPUBLIC_YEAR ? drawBanners : drawStandards,
  ),
  pagoda: drawPagoda,
  study: drawStudy,
  columns: drawColumns,
  pyramids: drawPyramids,
  domes: drawDomes,
  castle: drawSelected(({ isEastAsian }) => (isEastAsian ? drawKeep : drawCastle)),
};
