import { DocumentDirectoryPath, mkdir, moveFile, readdir, stat, unlink } from '@dr.pogodin/react-native-fs';
import { bundledAssets } from './bundledAssets.js';

/** Both native projects exclude the documents directory from backups. */
export const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/dataset`;

const getPath = fileName => `${DATABASE_DIRECTORY}/${fileName}`;
const getSchemaPrefix = dataset => `schema${dataset.schemaVersion}-`;
const getFileName = dataset => `${getSchemaPrefix(dataset)}${dataset.buildId}.sqlite`;

/** An installed database stays if it is the bundled build, or if updates took it past the bundled version. */
function shouldKeep(fileName, dataset, readDataVersion) {
  if (!fileName.startsWith(getSchemaPrefix(dataset)) || !fileName.endsWith('.sqlite')) return false;
  const installedVersion = readDataVersion(fileName);
  if (installedVersion === null) return false;
  return fileName === getFileName(dataset) || installedVersion > dataset.version;
}

/** The copy takes its final name by an atomic rename, so a killed install leaves only a `.partial` file. */
async function copyBundledDatabase(dataset) {
  const fileName = getFileName(dataset);
  const partialPath = getPath(`${fileName}.partial`);
  await bundledAssets.copyToFile('qianqiu.sqlite', partialPath);
  const { size } = await stat(partialPath);
  if (size !== dataset.byteLength) {
    throw new Error(
      `The copied database has ${size} bytes, but dataset.json has byteLength ${dataset.byteLength}.`,
    );
  }
  await moveFile(partialPath, getPath(fileName));
  return fileName;
}

/**
 * Returns the name of the database to open in `DATABASE_DIRECTORY`, installing the bundled one when needed.
 * `readDataVersion(fileName)` returns an installed database's version, or null when it is unreadable.
 */
export async function installDatabase(readDataVersion) {
  const dataset = JSON.parse(await bundledAssets.readText('dataset.json'));
  await mkdir(DATABASE_DIRECTORY);
  const fileNames = await readdir(DATABASE_DIRECTORY);
  const keptFileName = fileNames.find(fileName => shouldKeep(fileName, dataset, readDataVersion));
  if (keptFileName) return keptFileName;

  // Deleting first frees the space for the copy, and leaves no stale journal beside it.
  await unlink(DATABASE_DIRECTORY);
  await mkdir(DATABASE_DIRECTORY);
  return copyBundledDatabase(dataset);
}
