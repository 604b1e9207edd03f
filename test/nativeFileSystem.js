// An in-memory @dr.pogodin/react-native-fs for Jest. Like iOS, it refuses to copy or move onto an existing file.

export const DocumentDirectoryPath = '/documents';
export const MainBundlePath = '/My Apps/Qianqiu.app';

/** File contents by absolute path. */
export const files = new Map();
/** Contents of build/assets by relative path. */
export const assets = new Map();

const listPaths = directory => [...files.keys()].filter(filePath => filePath.startsWith(`${directory}/`));
const toAssetPath = filePath => filePath.replace(`${MainBundlePath}/assets/`, '');

function createFile(filePath, content) {
  if (content === undefined) throw new Error(`The source of ${filePath} does not exist.`);
  if (files.has(filePath)) throw new Error(`${filePath} exists.`);
  files.set(filePath, content);
}

export const readFileAssets = async assetPath => assets.get(assetPath);
export const readFile = async filePath => assets.get(toAssetPath(filePath));
export const copyFileAssets = async (assetPath, targetPath) => createFile(targetPath, assets.get(assetPath));
export const copyFile = (sourcePath, targetPath) => copyFileAssets(toAssetPath(sourcePath), targetPath);
export const mkdir = async () => {};
export const readdir = async directory =>
  listPaths(directory).map(filePath => filePath.slice(directory.length + 1));
export const stat = async filePath => ({ size: files.get(filePath).length });

export async function moveFile(sourcePath, targetPath) {
  createFile(targetPath, files.get(sourcePath));
  files.delete(sourcePath);
}

export async function unlink(targetPath) {
  for (const filePath of [targetPath, ...listPaths(targetPath)]) files.delete(filePath);
}
