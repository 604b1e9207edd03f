import { existsSync, readFileSync } from 'node:fs';
import { runReactNative } from './runNodeTool.js';

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

const hasNativeCode = packageName => existsSync(`node_modules/${packageName}/android/build.gradle`);

/** Returns the native dependencies' names. Throws when one is not autolinked on both platforms. */
export function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNative(['config']));
  const nativeNames = Object.keys(readJson('package.json').dependencies).filter(hasNativeCode);
  const unlinkedNames = nativeNames.filter(name => {
    const platforms = dependencies[name]?.platforms;
    return !platforms?.ios || !platforms?.android;
  });
  if (unlinkedNames.length > 0)
    throw new Error(`Not autolinked on both platforms: ${unlinkedNames.join(', ')}`);
  return nativeNames;
}
