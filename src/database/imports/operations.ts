import { importSetlists } from './importQueries';

export const IMPORT_OPERATIONS = {
  reads: {},
  writes: { importSetlists },
};
