import { execFileSync } from 'node:child_process';

/** Runs a Node script and returns its stdout. A failure throws with the script's output. */
export function runNodeTool(scriptPath, args) {
  try {
    return execFileSync(process.execPath, [scriptPath, ...args], { encoding: 'utf8', stdio: 'pipe' });
  } catch (error) {
    throw new Error(`${scriptPath} ${args.join(' ')} failed:\n${error.stdout}${error.stderr}`);
  }
}

export const runReactNative = args => runNodeTool('node_modules/react-native/cli.js', args);
