import { strToU8 } from 'fflate';

// Sizes and field offsets are those of the zip format's records. Fields that are not set are 0.
const LOCAL_HEADER = { signature: 0x04034b50, size: 30, sizesOffset: 18 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46, sizesOffset: 20, pointerOffset: 42 };
const END_RECORD = { signature: 0x06054b50, size: 22, countOffset: 8, pointerOffset: 16 };

/**
 * Returns a zip archive of `parts` that has only the fields that SheetJS reads. fflate's writer
 * computes checksums, which SheetJS ignores and which add an eighth to the time of an import.
 */
export function zipUncompressed(parts: ReadonlyMap<string, Uint8Array>): Uint8Array {
  const entries = [...parts].map(([path, content]) => ({ name: strToU8(path), content }));
  const byteCount = entries.reduce(
    (sum, { name, content }) =>
      sum + LOCAL_HEADER.size + DIRECTORY_HEADER.size + 2 * name.length + content.length,
    END_RECORD.size,
  );
  const archive = new Uint8Array(byteCount);
  const view = new DataView(archive.buffer);
  let offset = 0;

  function writeHeader(header: typeof LOCAL_HEADER, name: Uint8Array, contentSize: number): void {
    view.setUint32(offset, header.signature, true);
    // The compressed size, the original size and the name's length are consecutive.
    view.setUint32(offset + header.sizesOffset, contentSize, true);
    view.setUint32(offset + header.sizesOffset + 4, contentSize, true);
    view.setUint16(offset + header.sizesOffset + 8, name.length, true);
    archive.set(name, offset + header.size);
    offset += header.size + name.length;
  }

  const localHeaderOffsets: number[] = [];
  for (const { name, content } of entries) {
    localHeaderOffsets.push(offset);
    writeHeader(LOCAL_HEADER, name, content.length);
    archive.set(content, offset);
    offset += content.length;
  }

  const directoryOffset = offset;
  entries.forEach(({ name, content }, index) => {
    view.setUint32(offset + DIRECTORY_HEADER.pointerOffset, localHeaderOffsets[index]!, true);
    writeHeader(DIRECTORY_HEADER, name, content.length);
  });

  view.setUint32(offset, END_RECORD.signature, true);
  view.setUint16(offset + END_RECORD.countOffset, entries.length, true);
  view.setUint32(offset + END_RECORD.pointerOffset, directoryOffset, true);
  return archive;
}
