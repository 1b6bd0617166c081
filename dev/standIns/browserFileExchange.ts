import { type FileExchange, type FileKind, FileTooLargeError } from '../../src/services/files';

const ACCEPTED_EXTENSIONS: Record<FileKind, string> = {
  spreadsheet: '.xlsx,.csv',
  backup: '.json',
};

function chooseFile(kind: FileKind): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_EXTENSIONS[kind];
  input.hidden = true;
  document.body.append(input);

  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

/** Picking is a file input, and sharing is a download. */
export const browserFileExchange: FileExchange = {
  async pickFile(kind, maxByteCount) {
    const file = await chooseFile(kind);
    if (file && file.size > maxByteCount) {
      throw new FileTooLargeError(file.size, maxByteCount);
    }
    return file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async shareFile(_kind, { name, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
