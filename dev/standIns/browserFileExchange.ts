import {
  checkFileSize,
  type FileExchange,
  type NamedFile,
  type PickedFileKind,
} from '../../src/services/files';

const ACCEPTED_EXTENSIONS: Record<PickedFileKind, string> = {
  spreadsheet: '.xlsx,.csv,.txt,.md,.json',
  backup: '.json',
};

function chooseFile(kind: PickedFileKind): Promise<File | null> {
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

export async function readBrowserFile(file: File, maxByteCount: number): Promise<NamedFile> {
  checkFileSize(file.size, maxByteCount);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

function downloadFile({ name, bytes }: NamedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Picking is a file input, and sharing is a download. */
export const browserFileExchange: FileExchange = {
  async pickFile(kind, maxByteCount) {
    const file = await chooseFile(kind);
    return file && readBrowserFile(file, maxByteCount);
  },

  async shareFile(_kind, file) {
    downloadFile(file);
    return 'closed';
  },

  async shareText(subject, text) {
    downloadFile({ name: `${subject}.txt`, bytes: new TextEncoder().encode(text) });
  },
};
