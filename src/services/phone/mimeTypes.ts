import type { FileKind } from '../files';

export const MIME_TYPES: Record<FileKind, string> = {
  spreadsheet: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  backup: 'application/json',
};
