import { parseArgs } from 'node:util';
import { buildAssets } from '../buildAssets.js';
import { runCommand } from './runCommand.js';

const { values } = parseArgs({ options: { release: { type: 'boolean', default: false } } });

await runCommand(() => buildAssets({ isRelease: values.release }));
