import { downloadArchive } from './downloadArchive.js';
import { extractArchive } from './extractArchive.js';
import { InstallError } from './InstallError.js';

/** An archive of at most 100 MB and its images are on disk together. */
export const REQUIRED_FREE_BYTE_COUNT = 200_000_000;
/** The share of the progress bar that the download takes; the extraction takes the rest. */
const DOWNLOAD_SHARE = 0.8;

export const getSetDirectory = styleId => `sets/${styleId}`;
const getStagingDirectory = styleId => `sets/${styleId}.partial`;

/** Deletes a set's images and whatever an unfinished install left. */
export async function deleteSetFiles(fileSystem, styleId) {
  await fileSystem.deletePath(getStagingDirectory(styleId));
  await fileSystem.deletePath(getSetDirectory(styleId));
}

async function assertFreeSpace(fileSystem) {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < REQUIRED_FREE_BYTE_COUNT)
    throw new InstallError(
      'storageFull',
      `${freeByteCount} bytes are free, of ${REQUIRED_FREE_BYTE_COUNT} required`,
    );
}

/**
 * Downloads and extracts a set in a staging directory, then renames it to `getSetDirectory(styleId)`, so that a set is
 * either complete or absent. `onProgress` receives `{phase, fraction}`, where `phase` is `waiting`, `downloading` or
 * `extracting`.
 */
export async function installSet({ fileSystem, hostUrl, styleId, signal, onProgress }) {
  const stagingDirectory = getStagingDirectory(styleId);
  // On Android an aborted request can still open its file, so each attempt has its own.
  const archivePath = `${stagingDirectory}/${Date.now()}.zip`;
  const outputDirectory = `${stagingDirectory}/images`;
  await deleteSetFiles(fileSystem, styleId);
  await assertFreeSpace(fileSystem);
  try {
    await fileSystem.makeDirectory(stagingDirectory);
    await downloadArchive({
      fileSystem,
      url: `${hostUrl.replace(/\/$/, '')}/sets/${styleId}.zip`,
      archivePath,
      signal,
      onWait: () => onProgress({ phase: 'waiting', fraction: 0 }),
      onProgress: fraction => onProgress({ phase: 'downloading', fraction: fraction * DOWNLOAD_SHARE }),
    });
    await extractArchive({
      fileSystem,
      archivePath,
      outputDirectory,
      signal,
      onProgress: fraction =>
        onProgress({ phase: 'extracting', fraction: DOWNLOAD_SHARE + fraction * (1 - DOWNLOAD_SHARE) }),
    });
    await fileSystem.movePath(outputDirectory, getSetDirectory(styleId));
  } catch (error) {
    // The platforms report a full disk with different errors, so the free space identifies it.
    await fileSystem.deletePath(stagingDirectory);
    await assertFreeSpace(fileSystem);
    throw error;
  }
  await fileSystem.deletePath(stagingDirectory);
}
