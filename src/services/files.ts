/** 'spreadsheet' is the import picker, which also lists text files and backups. */
export type PickedFileKind = 'spreadsheet' | 'backup';
export type SharedFileKind = 'spreadsheet' | 'backup' | 'pdf';

/** Android does not report a cancellation reliably, so its result is always 'closed'. */
export type ShareResult = 'closed' | 'cancelled';

export interface NamedFile {
  /** Includes the extension. Empty when a document provider reports no name. */
  name: string;
  bytes: Uint8Array;
}

export class FileTooLargeError extends Error {
  constructor(byteCount: number, maxByteCount: number) {
    super(`File size ${byteCount} exceeds maxByteCount ${maxByteCount}`);
  }
}

export function checkFileSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new FileTooLargeError(byteCount, maxByteCount);
  }
}

/** The system file picker and share sheet. */
export interface FileExchange {
  /**
   * Resolves to null when the user cancels. Rejects with FileTooLargeError, without reading the
   * file, when its size exceeds `maxByteCount`.
   */
  pickFile(kind: PickedFileKind, maxByteCount: number): Promise<NamedFile | null>;
  shareFile(kind: SharedFileKind, file: NamedFile): Promise<ShareResult>;
  /** Shares `text` as a message. Mail apps use `subject`. Also resolves on cancellation. */
  shareText(subject: string, text: string): Promise<void>;
}

export interface FileInfo {
  name: string;
  byteCount: number;
  modifiedAtMs: number;
}

/** A directory that is private to the app. It may not exist yet, or may have been purged. */
export interface FileDirectory {
  listFiles(): Promise<FileInfo[]>;
  readFile(name: string): Promise<Uint8Array>;
  /**
   * Decodes each chunk separately and writes the concatenation. Atomic: `listFiles` never reports
   * a partly written file.
   */
  writeFile(name: string, base64Chunks: Iterable<string>): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(name: string): Promise<void>;
}
