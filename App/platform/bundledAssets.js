import {
  copyFile,
  copyFileAssets,
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

// Paths are relative to build/assets, which is the asset root on Android and the bundle's assets/ directory on iOS.

const getIosPath = relativePath => `${MainBundlePath}/assets/${relativePath}`;

/** `getUri` returns a URI that `<Image>` loads. */
export const bundledAssets = Platform.select({
  ios: {
    getUri: relativePath => encodeURI(`file://${getIosPath(relativePath)}`),
    readText: relativePath => readFile(getIosPath(relativePath), 'utf8'),
    copyToFile: (relativePath, filePath) => copyFile(getIosPath(relativePath), filePath),
  },
  android: {
    getUri: relativePath => encodeURI(`asset:///${relativePath}`),
    readText: relativePath => readFileAssets(relativePath, 'utf8'),
    copyToFile: (relativePath, filePath) => copyFileAssets(relativePath, filePath),
  },
});
