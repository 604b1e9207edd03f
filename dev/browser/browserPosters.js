// The preview's `viewCapture`, `photoLibrary` and `shareSheet`. A capture is an object URL; saving or sharing it
// downloads the file.
import { getSwitch } from './switches.js';

const CAPTURE_SCALE = 3;
const fileNamesByUri = new Map();

function downloadCapture(uri) {
  Object.assign(document.createElement('a'), { href: uri, download: fileNamesByUri.get(uri) }).click();
}

/** A phone captures a view at its own size, whatever its ancestors' transforms and clipping. */
function resetAncestors(clonedDocument, clonedElement) {
  for (let ancestor = clonedElement.parentElement; ancestor; ancestor = ancestor.parentElement)
    Object.assign(ancestor.style, { transform: 'none', overflow: 'visible' });
}

export const browserViewCapture = {
  async captureView(viewRef, name) {
    const { default: html2canvas } = await import('html2canvas-pro');
    const canvas = await html2canvas(viewRef.current, {
      scale: CAPTURE_SCALE,
      logging: false,
      onclone: resetAncestors,
    });
    const uri = URL.createObjectURL(await new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', 0.95)));
    fileNamesByUri.set(uri, `${name}.jpg`);
    return uri;
  },
};

export const browserPhotoLibrary = {
  async saveImage(uri) {
    if (getSwitch('photoPermission') === 'denied') return 'denied';
    downloadCapture(uri);
    return 'saved';
  },
  openSettings: async () => void window.open('/switches.html'),
};

export const browserShareSheet = { shareImage: async uri => downloadCapture(uri) };
