import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runReactNative } from './runNodeTool.js';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE = /^(dev|test|api)\/|^App\/.*\.test\.jsx?$/;

function assertNoDevelopmentSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const relativePaths = sources.map(source => path.relative('.', source).split(path.sep).join('/'));
  // Guards the check itself: with another path format, DEVELOPMENT_SOURCE would match nothing.
  if (!relativePaths.includes('index.js')) throw new Error(`${sourceMapPath} does not list index.js.`);
  const developmentPaths = relativePaths.filter(relativePath => DEVELOPMENT_SOURCE.test(relativePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The release bundle holds development code: ${developmentPaths.join(', ')}`);
  }
}

/** Makes the release bundle of `platform`, compiles it with hermesc and returns the bytecode's byte length. */
export function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevelopmentSources(sourceMapPath);
  const hermescPath = path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
  // As in Gradle's release build, -output-source-map moves the debug information out of the bytecode.
  execFileSync(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}
