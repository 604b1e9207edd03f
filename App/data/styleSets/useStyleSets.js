import { useEffect } from 'react';
import { useStore } from 'zustand';
import { STYLE_SETS } from '../../domain/styleSets.js';
import { STYLE_SETS_RECORD } from '../records/gallery.js';
import { useRecord } from '../records/useRecord.js';
import { useServices } from '../services.js';
import { createStyleSetManager } from './styleSetManager.js';

// A download outlives the screen that started it, so each launch has one manager.
const managersByRecordStore = new WeakMap();

export function useStyleSetManager() {
  const services = useServices();
  if (!managersByRecordStore.has(services.recordStore))
    managersByRecordStore.set(services.recordStore, createStyleSetManager(services));
  return managersByRecordStore.get(services.recordStore);
}

function getStatus({ id, isFree }, { activeStyleId, ownedSets }, { storeRequest, progress }) {
  if (progress[id]) return 'downloading';
  if (id === activeStyleId) return 'active';
  if (isFree) return 'ready';
  if (!ownedSets[id]) return storeRequest === id ? 'buying' : 'forSale';
  // A stored `downloading` with no running download is what a kill leaves.
  return { none: 'owned', downloading: 'failed', failed: 'failed', ready: 'ready' }[
    ownedSets[id].downloadState
  ];
}

/**
 * Returns `STYLE_SETS`, each with its `status`: `forSale`, `buying`, `owned` (not downloaded), `downloading` (see
 * `progress`), `failed` (see `failureReason`), `ready` or `active`.
 */
export function useStyleSets() {
  const manager = useStyleSetManager();
  const [record] = useRecord(STYLE_SETS_RECORD);
  const activity = useStore(manager.activity);
  useEffect(() => {
    manager.reconcileFiles();
  }, [manager]);

  return STYLE_SETS.map(styleSet => ({
    ...styleSet,
    status: getStatus(styleSet, record, activity),
    progress: activity.progress[styleSet.id],
    failureReason: activity.failureReasons[styleSet.id] ?? 'interrupted',
  }));
}
