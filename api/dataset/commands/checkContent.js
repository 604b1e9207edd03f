import { parseArgs } from 'node:util';
import { openSync } from 'fontkit';
import { checkCatalog } from '../catalog/checkCatalog.js';
import { countCatalog } from '../catalog/countCatalog.js';
import { loadCatalog } from '../catalog/loadCatalog.js';
import { formatProblem, throwIfProblems } from '../catalog/problems.js';
import { SOURCE_FONT_PATHS } from '../fonts.js';
import { findSnapshotDirectory, loadSnapshot } from '../loadSnapshot.js';
import { compareWithSnapshot } from '../merge/compareWithSnapshot.js';
import { CONTENT_DIRECTORY } from '../paths.js';
import { runCommand } from './runCommand.js';

const FINDING_LIMIT = 10;

/** The bundled font lacks some of Latin Extended-A (ł, ő, ž), which the system font of every phone supplies. */
const isInSystemFonts = codePoint => codePoint >= 0x100 && codePoint <= 0x17f;

const { values: options } = parseArgs({ options: { all: { type: 'boolean', default: false } } });

function printFindings(title, findings) {
  const shownFindings = options.all ? findings : findings.slice(0, FINDING_LIMIT);
  console.log(
    `\n${title}: ${findings.length}${shownFindings.length < findings.length ? ' (--all lists them all)' : ''}`,
  );
  for (const finding of shownFindings) console.log(`  ${formatProblem(finding)}`);
}

async function printSnapshotFindings(catalog, snapshotDirectory) {
  const snapshot = await loadSnapshot(snapshotDirectory, catalog.taxonomy);
  const { mergedCount, yearDifferences, possibleDuplicates } = compareWithSnapshot(catalog, snapshot);
  console.log(`\nSnapshot: ${snapshotDirectory}, matching ${mergedCount} catalog figures`);
  printFindings('Years that differ by more than one', yearDifferences);
  printFindings('Likely unmerged duplicates', possibleDuplicates);
}

await runCommand(async () => {
  const { catalog, problems } = await loadCatalog(CONTENT_DIRECTORY);
  for (const [label, count] of countCatalog(catalog)) console.log(`${String(count).padStart(6)}  ${label}`);
  const snapshotDirectory = findSnapshotDirectory();
  if (snapshotDirectory) await printSnapshotFindings(catalog, snapshotDirectory);

  const codePoints = new Set(openSync(SOURCE_FONT_PATHS['NotoSerifSC-Regular.ttf']).characterSet);
  const hasGlyph = codePoint => codePoints.has(codePoint) || isInSystemFonts(codePoint);
  throwIfProblems([...problems, ...checkCatalog(catalog, hasGlyph)]);
  console.log('\nThe catalog has no errors.');
});
