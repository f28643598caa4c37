// Edits ZIP structures in place, to build the archives that JSZip does not write.

const CENTRAL_HEADER_LENGTH = 46;
const END_RECORD_LENGTH = 22;
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_LOCATOR_LENGTH = 20;

const CENTRAL_FIELDS = {
  signature: { offset: 0, length: 4 },
  flags: { offset: 8, length: 2 },
  compressionMethod: { offset: 10, length: 2 },
  crc32: { offset: 16, length: 4 },
  uncompressedSize: { offset: 24, length: 4 },
  externalAttributes: { offset: 38, length: 4 },
};

const toBuffer = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** Sets `fields` in the central directory record of `path`. */
export function setCentralFields(bytes, path, fields) {
  const buffer = toBuffer(bytes);
  const recordOffset = buffer.lastIndexOf(path) - CENTRAL_HEADER_LENGTH;
  for (const [fieldName, value] of Object.entries(fields)) {
    const { offset, length } = CENTRAL_FIELDS[fieldName];
    buffer.writeUIntLE(value, recordOffset + offset, length);
  }
  return bytes;
}

/** Overwrites the first occurrence of `text`. For a name, that is the local header's copy. */
export function overwriteFirst(bytes, text, replacement) {
  const buffer = toBuffer(bytes);
  buffer.write(replacement, buffer.indexOf(text));
  return bytes;
}

/** Renames an entry in both of its headers. The names have equal lengths. */
export function renameEntry(bytes, path, newPath) {
  return overwriteFirst(overwriteFirst(bytes, path, newPath), path, newPath);
}

/** Inserts ZIP64 end records. `isRequired` also sets the classic record's fields to 0xFF…FF. */
export function addZip64EndRecords(bytes, { isRequired }) {
  const endOffset = bytes.length - END_RECORD_LENGTH;
  const endRecord = Buffer.from(bytes.subarray(endOffset));
  const entryCount = endRecord.readUInt16LE(10);

  const zip64Record = Buffer.alloc(ZIP64_END_RECORD_LENGTH);
  zip64Record.write('PK\x06\x06');
  zip64Record.writeUInt32LE(ZIP64_END_RECORD_LENGTH - 12, 4);
  zip64Record.writeUInt32LE(entryCount, 24);
  zip64Record.writeUInt32LE(entryCount, 32);
  zip64Record.writeUInt32LE(endRecord.readUInt32LE(12), 40);
  zip64Record.writeUInt32LE(endRecord.readUInt32LE(16), 48);

  const locator = Buffer.alloc(ZIP64_LOCATOR_LENGTH);
  locator.write('PK\x06\x07');
  locator.writeUInt32LE(endOffset, 8);
  locator.writeUInt32LE(1, 16);

  if (isRequired) endRecord.fill(0xff, 8, 20);
  return new Uint8Array(
    Buffer.concat([bytes.subarray(0, endOffset), zip64Record, locator, endRecord]),
  );
}
