import fc from 'fast-check';
import { zipSync } from 'fflate';
import { createMemoryFileSystem, createSetArchive } from '../../../test/memoryFileSystem.js';
import { extractArchive } from './extractArchive.js';

const ARCHIVE = createSetArchive();
const EXPECTED_IMAGES = { 'set/li_bai.jpg': 'image of li_bai.jpg', 'set/du_fu.jpg': 'image of du_fu.jpg' };

function startExtraction(archive, signal = new AbortController().signal) {
  const fileSystem = createMemoryFileSystem({ files: new Map([['set.zip', Buffer.from(archive)]]) });
  const onProgress = jest.fn();
  const result = extractArchive({
    fileSystem,
    archivePath: 'set.zip',
    outputDirectory: 'set',
    signal,
    onProgress,
  });
  const getImages = () =>
    Object.fromEntries(
      [...fileSystem.files]
        .filter(([path]) => path !== 'set.zip')
        .map(([path, bytes]) => [path, bytes.toString('latin1')]),
    );
  return { fileSystem, onProgress, result, getImages };
}

test('writes every entry into the output directory', async () => {
  const { result, getImages } = startExtraction(ARCHIVE);
  await result;
  expect(getImages()).toEqual(EXPECTED_IMAGES);
});

test('keeps arbitrary bytes intact', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 1, maxLength: 500 }), async bytes => {
      const { result, fileSystem } = startExtraction(zipSync({ 'li_bai.jpg': bytes }, { level: 0 }));
      await result;
      expect([...fileSystem.files.get('set/li_bai.jpg')]).toEqual([...bytes]);
    }),
    { seed: 5 },
  ));

test('reports progress after each entry', async () => {
  const { result, onProgress } = startExtraction(ARCHIVE);
  await result;
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('reads no more than one image at a time', async () => {
  const image = new Uint8Array(5000);
  const { result, fileSystem } = startExtraction(zipSync({ 'a.jpg': image, 'b.jpg': image }, { level: 0 }));
  await result;
  expect(Math.max(...fileSystem.readBase64.mock.calls.map(([, , length]) => length))).toBe(image.length);
});

test.each(['../li_bai.jpg', '/li_bai.jpg', 'a/../../li_bai.jpg', '..\\li_bai.jpg', 'qianqiu.sqlite'])(
  'writes nothing from an archive with an entry named %s',
  async name => {
    const { result, getImages } = startExtraction(createSetArchive(['du_fu.jpg', name]));
    await expect(result).rejects.toMatchObject({ reason: 'corrupt' });
    expect(getImages()).toEqual({});
  },
);

test.each([
  ['an HTML page', Buffer.from('<h1>Sign in to use this network</h1>')],
  ['an archive with no entries', createSetArchive([])],
  ['a compressed archive', createSetArchive(['li_bai.jpg'], { level: 6 })],
  ['an entry over the size limit', zipSync({ 'a.jpg': new Uint8Array(2_000_001) }, { level: 0 })],
])('rejects %s', async (description, archive) => {
  await expect(startExtraction(archive).result).rejects.toMatchObject({ reason: 'corrupt' });
});

test('rejects an archive truncated at any length', async () => {
  for (let length = 0; length < ARCHIVE.length; length++)
    await expect(startExtraction(ARCHIVE.subarray(0, length)).result).rejects.toMatchObject({
      reason: 'corrupt',
    });
});

test('a changed byte is either rejected or has no effect on the images', async () => {
  for (const offset of ARCHIVE.keys()) {
    const archive = Buffer.from(ARCHIVE);
    archive[offset] ^= 1;
    const { result, getImages } = startExtraction(archive);
    const outcome = await result.then(getImages, error => error.reason);
    expect(['corrupt', EXPECTED_IMAGES]).toContainEqual(outcome);
  }
});

test('stops when the signal aborts', async () => {
  const controller = new AbortController();
  const { result, onProgress, getImages } = startExtraction(ARCHIVE, controller.signal);
  onProgress.mockImplementation(() => controller.abort());
  await expect(result).rejects.toMatchObject({ reason: 'interrupted' });
  expect(Object.keys(getImages())).toEqual(['set/li_bai.jpg']);
});
