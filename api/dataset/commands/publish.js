import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildPaidSets } from '../../portraits/buildPortraits.js';
import { buildAssets } from '../buildAssets.js';
import { DataError } from '../DataError.js';
import { findSnapshotDirectory, readManifest } from '../loadSnapshot.js';
import { openDatabase } from '../loadSqlite.js';
import { ASSETS_DIRECTORY, DATABASE_FILE_NAME, resolveProjectPath } from '../paths.js';
import { publishRelease } from '../publish/publishRelease.js';
import { runCommand } from './runCommand.js';

const { values: options } = parseArgs({
  options: {
    output: { type: 'string', default: resolveProjectPath('build/published') },
    'new-baseline': { type: 'boolean', default: false },
  },
});

await runCommand(async () => {
  const snapshotDirectory = findSnapshotDirectory();
  if (snapshotDirectory && (await readManifest(snapshotDirectory)).isDevelopmentOnly) {
    throw new DataError(
      `${snapshotDirectory} is for development only. Run "npm run data:import" before publishing.`,
    );
  }
  const { portraitRecords } = await buildAssets({ snapshotDirectory });
  await publishRelease({
    driver: await openDatabase(path.join(ASSETS_DIRECTORY, DATABASE_FILE_NAME)),
    outputDirectory: options.output,
    isNewBaseline: options['new-baseline'],
    writeOtherFiles: () =>
      buildPaidSets({ figures: portraitRecords, outputDirectory: path.join(options.output, 'sets') }),
  });
});
