import { createStore } from 'zustand/vanilla';
import { FREE_STYLE_ID, STYLE_SETS } from '../../domain/styleSets.js';
import { STYLE_SETS_RECORD } from '../records/gallery.js';
import { deleteSetFiles, getSetDirectory, installSet } from './installSet.js';

const PAID_SETS = STYLE_SETS.filter(({ isFree }) => !isFree);

/**
 * Buys, downloads, selects and removes sets. What must survive a launch is in `STYLE_SETS_RECORD`. The rest is in the
 * `activity` store: `storeRequest` (a style id during its purchase, `restore`, or null), and by style id the
 * `progress` of each running download and the `failureReasons` of the failed ones.
 */
export function createStyleSetManager({ recordStore, billing, fileSystem, hostUrl }) {
  const activity = createStore(() => ({ storeRequest: null, progress: {}, failureReasons: {} }));
  const abortControllers = new Map();
  const fileOperations = new Map();

  const getOwnedSet = styleId => recordStore.getValue(STYLE_SETS_RECORD).ownedSets[styleId];
  const setActivity = (name, styleId, value) =>
    activity.setState(state => ({ [name]: { ...state[name], [styleId]: value } }));

  /** Also marks the set as owned. A set that stops being ready stops being the active one. */
  function storeDownloadState(styleId, downloadState) {
    const localPath = downloadState === 'ready' ? getSetDirectory(styleId) : null;
    return recordStore.updateValue(STYLE_SETS_RECORD, ({ activeStyleId, ownedSets }) => ({
      activeStyleId: activeStyleId === styleId && !localPath ? FREE_STYLE_ID : activeStyleId,
      ownedSets: { ...ownedSets, [styleId]: { downloadState, localPath } },
    }));
  }

  /** Runs the file operations of one set in order, so that a deletion never overlaps an install. */
  function enqueueFileOperation(styleId, runOperation) {
    const result = (fileOperations.get(styleId) ?? Promise.resolve()).then(runOperation, runOperation);
    fileOperations.set(styleId, result);
    return result;
  }

  /** Resolves to the outcome of `sendRequest()`, or to `busy` while another request to the store is open. */
  async function runStoreRequest(storeRequest, sendRequest) {
    if (activity.getState().storeRequest) return 'busy';
    activity.setState({ storeRequest });
    try {
      return await sendRequest();
    } catch (error) {
      return error.code === 'storeUnavailable' ? 'storeUnavailable' : 'failed';
    } finally {
      activity.setState({ storeRequest: null });
    }
  }

  function reportProgress(styleId, { phase, fraction }) {
    const percent = Math.floor(fraction * 100);
    const previous = activity.getState().progress[styleId];
    if (previous?.phase !== phase || previous.percent !== percent)
      setActivity('progress', styleId, { phase, percent });
  }

  /** Resolves to the resulting download state. */
  async function runInstall(styleId, signal) {
    try {
      const onProgress = progress => reportProgress(styleId, progress);
      await enqueueFileOperation(styleId, () =>
        installSet({ fileSystem, hostUrl, styleId, signal, onProgress }),
      );
      return 'ready';
    } catch (error) {
      setActivity('failureReasons', styleId, error.reason ?? 'interrupted');
      return signal.aborted ? 'none' : 'failed';
    }
  }

  async function installOwnedSet(styleId) {
    const controller = new AbortController();
    abortControllers.set(styleId, controller);
    reportProgress(styleId, { phase: 'downloading', fraction: 0 });
    await storeDownloadState(styleId, 'downloading');
    const downloadState = await runInstall(styleId, controller.signal);
    const write = storeDownloadState(styleId, downloadState);
    abortControllers.delete(styleId);
    setActivity('progress', styleId, undefined);
    await write;
  }

  function activateSet(styleId) {
    if (styleId !== FREE_STYLE_ID && getOwnedSet(styleId)?.downloadState !== 'ready') return;
    return recordStore.updateValue(STYLE_SETS_RECORD, record => ({ ...record, activeStyleId: styleId }));
  }

  async function reconcileSet(styleId) {
    if (abortControllers.has(styleId)) return;
    const downloadState = getOwnedSet(styleId)?.downloadState;
    if (downloadState === 'ready') {
      if (!(await fileSystem.hasPath(getSetDirectory(styleId)))) await storeDownloadState(styleId, 'none');
      return;
    }
    if (downloadState === 'downloading') await storeDownloadState(styleId, 'failed');
    await deleteSetFiles(fileSystem, styleId);
  }

  return {
    activity,
    activateSet,

    /**
     * Buys a set, then downloads and activates it. Resolves, after the download, to `purchased`, `cancelled`, `failed`,
     * `storeUnavailable`, `alreadyOwned` or `busy`.
     */
    async buySet(styleId) {
      if (getOwnedSet(styleId)) return 'alreadyOwned';
      const { productId } = PAID_SETS.find(({ id }) => id === styleId);
      const outcome = await runStoreRequest(styleId, () => billing.buy(productId));
      if (outcome !== 'purchased') return outcome;
      await installOwnedSet(styleId);
      await activateSet(styleId);
      return outcome;
    },

    /** Marks the store account's sets as owned. Resolves to `restored`, `empty`, `failed`, `storeUnavailable` or `busy`. */
    restorePurchases: () =>
      runStoreRequest('restore', async () => {
        const productIds = await billing.restore();
        const purchasedSets = PAID_SETS.filter(({ productId }) => productIds.includes(productId));
        for (const { id } of purchasedSets) {
          if (!getOwnedSet(id)) await storeDownloadState(id, 'none');
        }
        return purchasedSets.length > 0 ? 'restored' : 'empty';
      }),

    async downloadSet(styleId) {
      const ownedSet = getOwnedSet(styleId);
      if (ownedSet && ownedSet.downloadState !== 'ready' && !abortControllers.has(styleId))
        await installOwnedSet(styleId);
    },

    cancelDownload: styleId => abortControllers.get(styleId)?.abort(),

    /** Keeps the ownership. Files that cannot be deleted now are deleted by the next `reconcileFiles`. */
    async removeDownload(styleId) {
      if (getOwnedSet(styleId)?.downloadState !== 'ready') return;
      await Promise.allSettled([
        storeDownloadState(styleId, 'none'),
        enqueueFileOperation(styleId, () => deleteSetFiles(fileSystem, styleId)),
      ]);
    },

    /**
     * Makes the record and the disk agree. They differ after a kill during a download, and after a restore from a
     * backup, which holds the record but no images. A file error leaves that set for the next call.
     */
    reconcileFiles: () =>
      Promise.allSettled(PAID_SETS.map(({ id }) => enqueueFileOperation(id, () => reconcileSet(id)))),
  };
}
