// Reads a zip of stored (uncompressed) entries from disk, one entry at a time. Files cross the native boundary as
// base64, so an image is written from the string that was read, and only the engine's own `atob` decodes it.
import CRC32 from 'crc-32';
import { InstallError } from './InstallError.js';

const END_RECORD = { signature: 0x06054b50, byteLength: 22 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteLength: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, byteLength: 30 };
const STORED_METHOD = 0;
const MAX_READ_BYTE_LENGTH = 2_000_000;
/** A name has no separator and no leading dot, so an entry cannot leave the output directory. */
const ENTRY_NAME_PATTERN = /^\w+\.jpg$/;

const readUint16 = (bytes, offset) => bytes.charCodeAt(offset) + bytes.charCodeAt(offset + 1) * 0x100;
const readUint32 = (bytes, offset) => readUint16(bytes, offset) + readUint16(bytes, offset + 2) * 0x10000;

function assertArchive(condition, message) {
  if (!condition) throw new InstallError('corrupt', `Invalid archive: ${message}`);
}

function assertSignature(bytes, offset, { signature }) {
  assertArchive(readUint32(bytes, offset) === signature, `signature 0x${signature.toString(16)} is missing`);
}

async function openArchive(fileSystem, archivePath) {
  const byteLength = await fileSystem.getByteLength(archivePath);

  function readBase64(offset, length) {
    const isInBounds = offset >= 0 && offset + length <= byteLength;
    assertArchive(isInBounds, `${length} bytes at offset ${offset} are outside its ${byteLength} bytes`);
    assertArchive(length > 0 && length <= MAX_READ_BYTE_LENGTH, `length ${length} is out of range`);
    return fileSystem.readBase64(archivePath, offset, length);
  }

  return {
    byteLength,
    readBase64,
    readBytes: async (offset, length) => atob(await readBase64(offset, length)),
  };
}

async function listEntries(archive) {
  const endRecord = await archive.readBytes(
    archive.byteLength - END_RECORD.byteLength,
    END_RECORD.byteLength,
  );
  assertSignature(endRecord, 0, END_RECORD);
  const directory = await archive.readBytes(readUint32(endRecord, 16), readUint32(endRecord, 12));

  const entries = [];
  for (let offset = 0; offset < directory.length;) {
    assertSignature(directory, offset, DIRECTORY_HEADER);
    const nameStart = offset + DIRECTORY_HEADER.byteLength;
    const nameEnd = nameStart + readUint16(directory, offset + 28);
    const name = directory.slice(nameStart, nameEnd);
    assertArchive(ENTRY_NAME_PATTERN.test(name), `entry name "${name}" is not <id>.jpg`);
    assertArchive(readUint16(directory, offset + 10) === STORED_METHOD, `entry "${name}" is compressed`);
    entries.push({
      name,
      checksum: readUint32(directory, offset + 16),
      byteLength: readUint32(directory, offset + 20),
      headerOffset: readUint32(directory, offset + 42),
    });
    offset = nameEnd + readUint16(directory, offset + 30) + readUint16(directory, offset + 32);
  }
  const entryCount = readUint16(endRecord, 10);
  assertArchive(entries.length === entryCount, `it lists ${entries.length} of ${entryCount} entries`);
  return entries;
}

async function readEntryBase64(archive, { name, checksum, byteLength, headerOffset }) {
  const header = await archive.readBytes(headerOffset, LOCAL_HEADER.byteLength);
  assertSignature(header, 0, LOCAL_HEADER);
  const [nameLength, extraLength] = [readUint16(header, 26), readUint16(header, 28)];
  const nameOffset = headerOffset + LOCAL_HEADER.byteLength;
  // The checksum does not cover the name, so the two copies of the name are compared.
  assertArchive((await archive.readBytes(nameOffset, nameLength)) === name, `entry "${name}" has two names`);
  const base64 = await archive.readBase64(nameOffset + nameLength + extraLength, byteLength);
  assertArchive(CRC32.bstr(atob(base64)) >>> 0 === checksum, `entry "${name}" fails its CRC-32`);
  return base64;
}

/** Writes each entry into `outputDirectory`, and calls `onProgress(fraction)` after each. */
export async function extractArchive({ fileSystem, archivePath, outputDirectory, signal, onProgress }) {
  const archive = await openArchive(fileSystem, archivePath);
  const entries = await listEntries(archive);
  await fileSystem.makeDirectory(outputDirectory);
  for (const [index, entry] of entries.entries()) {
    if (signal.aborted) throw new InstallError('interrupted', `The extraction of ${archivePath} was aborted`);
    await fileSystem.writeBase64(`${outputDirectory}/${entry.name}`, await readEntryBase64(archive, entry));
    onProgress((index + 1) / entries.length);
  }
}
