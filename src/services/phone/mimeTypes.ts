import type { SharedFileKind } from '../files';

export const MIME_TYPES: Record<SharedFileKind, string> = {
  spreadsheet: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  backup: 'application/json',
  pdf: 'application/pdf',
};
