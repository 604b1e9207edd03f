import { createMemoryFileSystem, createSetArchive, stallHalfway } from '../../../test/memoryFileSystem.js';
import { createMemoryStorage } from '../../../test/memoryStorage.js';
import { STYLE_SETS_RECORD } from '../records/gallery.js';
import { loadRecordStore } from '../records/recordStore.js';
import { MAX_BUSY_WAIT_MS, STALL_TIMEOUT_MS } from './downloadArchive.js';
import { createStyleSetManager } from './styleSetManager.js';

const INSTALLED_PATHS = ['sets/porcelain/li_bai.jpg', 'sets/porcelain/du_fu.jpg'];
const BUSY_RESPONSE = { statusCode: 503, retryAfter: '30' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Passing the `userStorage` and `fileSystem` of an earlier call simulates the next launch. */
async function launchManager({
  userStorage = createMemoryStorage(),
  fileSystem = createMemoryFileSystem(),
} = {}) {
  const recordStore = await loadRecordStore({ userStorage, definitions: [STYLE_SETS_RECORD] });
  const billing = { buy: jest.fn(async () => 'purchased'), restore: jest.fn(async () => []) };
  return {
    manager: createStyleSetManager({ recordStore, billing, fileSystem, hostUrl: 'https://host.test/' }),
    billing,
    userStorage,
    fileSystem,
    listFiles: () => [...fileSystem.files.keys()],
    readRecord: async () => JSON.parse(await userStorage.getItem('styleSets'))?.value,
  };
}

const readDownloadState = async app => (await app.readRecord()).ownedSets.porcelain.downloadState;

async function launchWithInstalledSet() {
  const app = await launchManager();
  await app.manager.buySet('porcelain');
  return app;
}

async function launchWithStalledDownload() {
  const app = await launchManager();
  app.fileSystem.respond.mockImplementationOnce(stallHalfway);
  const purchase = app.manager.buySet('porcelain');
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, purchase };
}

describe('a purchase', () => {
  test('downloads the set from the host and leaves only its images', async () => {
    const { fileSystem, listFiles } = await launchWithInstalledSet();
    expect(fileSystem.respond.mock.calls[0][0].url).toBe('https://host.test/sets/porcelain.zip');
    expect(listFiles()).toEqual(INSTALLED_PATHS);
  });

  test('stores the set as active, with a relative path', async () => {
    const { readRecord } = await launchWithInstalledSet();
    expect(await readRecord()).toEqual({
      activeStyleId: 'porcelain',
      ownedSets: { porcelain: { downloadState: 'ready', localPath: 'sets/porcelain' } },
    });
  });

  test('is stored as owned before its download starts', async () => {
    const { manager, fileSystem, readRecord } = await launchManager();
    let recordAtRequest;
    fileSystem.respond.mockImplementation(async () => {
      recordAtRequest = await readRecord();
      return { body: createSetArchive() };
    });
    await manager.buySet('porcelain');
    expect(recordAtRequest.ownedSets).toHaveProperty('porcelain');
  });

  test.each(['cancelled', 'failed'])('that is %s changes nothing', async outcome => {
    const { manager, billing, fileSystem, readRecord } = await launchManager();
    billing.buy.mockResolvedValue(outcome);
    expect(await manager.buySet('porcelain')).toBe(outcome);
    expect(await readRecord()).toBeUndefined();
    expect(fileSystem.respond).not.toHaveBeenCalled();
  });

  test('that is requested twice at once is charged once', async () => {
    const { manager, billing } = await launchManager();
    await Promise.all([manager.buySet('porcelain'), manager.buySet('porcelain')]);
    expect(billing.buy.mock.calls).toEqual([['app.qianqiu.style.porcelain']]);
  });

  test('of an owned set is not charged', async () => {
    const { manager, billing } = await launchWithStalledDownload();
    expect(await manager.buySet('porcelain')).toBe('alreadyOwned');
    expect(billing.buy).toHaveBeenCalledTimes(1);
  });
});

const respondWith = respond => fileSystem => fileSystem.respond.mockImplementationOnce(respond);

function fillDiskDuringExtraction(fileSystem) {
  fileSystem.writeBase64.mockImplementationOnce(async () => {
    fileSystem.getFreeByteCount.mockResolvedValueOnce(0);
    throw new Error('ENOSPC');
  });
}

describe.each([
  ['no network', 'offline', respondWith(() => Promise.reject(new Error('No route')))],
  ['no response', 'offline', respondWith(() => new Promise(() => {}))],
  ['HTTP 404', 'offline', respondWith(async () => ({ statusCode: 404 }))],
  ['HTTP 500', 'offline', respondWith(async () => ({ statusCode: 500 }))],
  ['HTTP 503 for an hour', 'offline', respondWith(async () => ({ statusCode: 503, retryAfter: '3600' }))],
  ['a stall', 'interrupted', respondWith(stallHalfway)],
  ['a truncated body', 'corrupt', respondWith(async () => ({ body: createSetArchive().subarray(0, 100) }))],
  [
    'a corrupt last image',
    'corrupt',
    respondWith(async () => ({ body: createSetArchive().fill(0, 100, 104) })),
  ],
  ['a full disk', 'storageFull', fileSystem => fileSystem.getFreeByteCount.mockResolvedValueOnce(0)],
  ['a disk that fills up', 'storageFull', fillDiskDuringExtraction],
])('a download with %s', (description, expectedReason, injectFault) => {
  async function launchWithFailedDownload() {
    const app = await launchManager();
    injectFault(app.fileSystem);
    await Promise.all([app.manager.buySet('porcelain'), jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS)]);
    return app;
  }

  test(`fails as ${expectedReason}`, async () => {
    const app = await launchWithFailedDownload();
    expect(await readDownloadState(app)).toBe('failed');
    expect(app.manager.activity.getState().failureReasons.porcelain).toBe(expectedReason);
  });

  test('leaves no file', async () => {
    expect((await launchWithFailedDownload()).listFiles()).toEqual([]);
  });

  test('is retried with no new charge', async () => {
    const { manager, billing, listFiles } = await launchWithFailedDownload();
    await manager.downloadSet('porcelain');
    expect(listFiles()).toEqual(INSTALLED_PATHS);
    expect(billing.buy).toHaveBeenCalledTimes(1);
  });
});

describe('a running download', () => {
  test('outlasts the stall timeout while bytes keep arriving', async () => {
    const app = await launchWithStalledDownload();
    const [[{ onProgress }]] = app.fileSystem.respond.mock.calls;
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    onProgress({ receivedByteCount: 60, totalByteCount: 100 });
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    expect(await readDownloadState(app)).toBe('downloading');
  });

  test('is not started a second time', async () => {
    const { manager, fileSystem } = await launchWithStalledDownload();
    await manager.downloadSet('porcelain');
    expect(fileSystem.respond).toHaveBeenCalledTimes(1);
  });

  test('that is cancelled leaves an owned set with no files', async () => {
    const app = await launchWithStalledDownload();
    app.manager.cancelDownload('porcelain');
    await app.purchase;
    expect(await readDownloadState(app)).toBe('none');
    expect(app.listFiles()).toEqual([]);
  });

  test('that is killed has failed on the next launch, and leaves no file', async () => {
    const app = await launchManager(await launchWithStalledDownload());
    await app.manager.reconcileFiles();
    expect(await readDownloadState(app)).toBe('failed');
    expect(app.listFiles()).toEqual([]);
  });
});

describe('a host that answers 503 with Retry-After', () => {
  test('is asked again after the delay', async () => {
    const { manager, fileSystem, listFiles } = await launchManager();
    fileSystem.respond.mockResolvedValueOnce(BUSY_RESPONSE);
    await Promise.all([manager.buySet('porcelain'), jest.advanceTimersByTimeAsync(30_000)]);
    expect(listFiles()).toEqual(INSTALLED_PATHS);
  });

  test('is given up on after the wait limit', async () => {
    const app = await launchManager();
    app.fileSystem.respond.mockResolvedValue(BUSY_RESPONSE);
    await Promise.all([app.manager.buySet('porcelain'), jest.advanceTimersByTimeAsync(MAX_BUSY_WAIT_MS)]);
    expect(await readDownloadState(app)).toBe('failed');
  });

  test('does not delay a cancellation', async () => {
    const app = await launchManager();
    app.fileSystem.respond.mockResolvedValue(BUSY_RESPONSE);
    const purchase = app.manager.buySet('porcelain');
    await jest.advanceTimersByTimeAsync(0);
    app.manager.cancelDownload('porcelain');
    await purchase;
    expect(await readDownloadState(app)).toBe('none');
  });
});

const OWNED_WITHOUT_FILES = {
  activeStyleId: 'mineral',
  ownedSets: { porcelain: { downloadState: 'none', localPath: null } },
};

test('removing a download deletes its files, keeps the ownership and activates the free set', async () => {
  const { manager, listFiles, readRecord } = await launchWithInstalledSet();
  await manager.removeDownload('porcelain');
  expect(listFiles()).toEqual([]);
  expect(await readRecord()).toEqual(OWNED_WITHOUT_FILES);
});

test('a record restored from a backup, without its files, is owned and not downloaded', async () => {
  const { userStorage } = await launchWithInstalledSet();
  const { manager, readRecord } = await launchManager({ userStorage });
  await manager.reconcileFiles();
  expect(await readRecord()).toEqual(OWNED_WITHOUT_FILES);
});

test('reconciling keeps an installed set', async () => {
  const app = await launchManager(await launchWithInstalledSet());
  await app.manager.reconcileFiles();
  expect(await readDownloadState(app)).toBe('ready');
  expect(app.listFiles()).toEqual(INSTALLED_PATHS);
});

test('restoring marks the known products as owned', async () => {
  const { manager, billing, readRecord } = await launchManager();
  billing.restore.mockResolvedValue(['app.qianqiu.style.porcelain', 'app.other.product']);
  await manager.restorePurchases();
  expect(await readRecord()).toEqual(OWNED_WITHOUT_FILES);
});

test('restoring keeps an installed set ready', async () => {
  const app = await launchWithInstalledSet();
  app.billing.restore.mockResolvedValue(['app.qianqiu.style.porcelain']);
  await app.manager.restorePurchases();
  expect(await readDownloadState(app)).toBe('ready');
});

test.each(['downloadSet', 'activateSet'])('%s ignores a set that is not owned', async methodName => {
  const { manager, readRecord } = await launchManager();
  await manager[methodName]('porcelain');
  expect(await readRecord()).toBeUndefined();
});
