// Runs the parts of a release build that need neither Xcode nor the Android SDK.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { checkAutolinking } from './checkAutolinking.js';
import { checkBundle } from './checkBundle.js';
import { runNodeTool } from './runNodeTool.js';

const OUTPUT_DIRECTORY = 'build/native';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

console.log(`Autolinking: ${checkAutolinking().length} native modules on both platforms`);

const byteLengths = ['ios', 'android'].map(platform => {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runNodeTool(CODEGEN_SCRIPT, [
    '--path',
    '.',
    '--targetPlatform',
    platform,
    '--outputPath',
    codegenDirectory,
  ]);
  console.log(`${platform}: codegen passed; bundling`);
  const byteLength = checkBundle(platform, OUTPUT_DIRECTORY);
  console.log(
    `${platform}: ${(byteLength / 1e6).toFixed(2)} MB of Hermes bytecode, with no development code`,
  );
  return byteLength;
});

const report = { bytecodeByteLength: Math.max(...byteLengths) };
writeFileSync(path.join(OUTPUT_DIRECTORY, 'report.json'), JSON.stringify(report));
