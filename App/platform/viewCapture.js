import { CachesDirectoryPath, copyFile, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { captureRef, releaseCapture } from 'react-native-view-shot';

/** Android shares files only from the internal cache directory, and view-shot may write to the external one. */
const CAPTURE_DIRECTORY = `${CachesDirectoryPath}/captures`;

export const viewCapture = {
  /** Writes the view of `viewRef` to `<name>.jpg`, in place of the previous capture, and resolves to its URI. */
  async captureView(viewRef, name) {
    const temporaryUri = await captureRef(viewRef, { format: 'jpg', quality: 0.95, result: 'tmpfile' });
    try {
      const capturePath = `${CAPTURE_DIRECTORY}/${name}.jpg`;
      if (await exists(CAPTURE_DIRECTORY)) await unlink(CAPTURE_DIRECTORY);
      await mkdir(CAPTURE_DIRECTORY);
      await copyFile(temporaryUri, capturePath);
      return encodeURI(`file://${capturePath}`);
    } finally {
      releaseCapture(temporaryUri);
    }
  },
};
