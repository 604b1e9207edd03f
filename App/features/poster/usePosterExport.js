import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services.js';
import { showToast } from '../../ui/toast.jsx';

/** Saves or shares a capture of the view that receives `posterRef`, one export at a time. */
export function usePosterExport(figureId) {
  const { t } = useTranslation('poster');
  const { viewCapture, photoLibrary, shareSheet, haptics } = useServices();
  const posterRef = useRef(null);
  const [isExporting, setIsExporting] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function exportPoster(sendImage, failureKey) {
    setIsExporting(true);
    try {
      await sendImage(await viewCapture.captureView(posterRef, `qianqiu-${figureId}`));
    } catch {
      showToast(t(failureKey));
    } finally {
      setIsExporting(false);
    }
  }

  async function saveImage(uri) {
    const outcome = await photoLibrary.saveImage(uri);
    setIsPermissionDenied(outcome === 'denied');
    if (outcome !== 'saved') return;
    haptics.trigger('success');
    showToast(t('saved'));
  }

  return {
    posterRef,
    isExporting,
    isPermissionDenied,
    savePoster: () => exportPoster(saveImage, 'saveFailed'),
    sharePoster: () => exportPoster(shareSheet.shareImage, 'shareFailed'),
  };
}
