import { buildAssets } from '../buildAssets.js';
import { runCommand } from './runCommand.js';

await runCommand(buildAssets);
