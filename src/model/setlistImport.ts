import type { SongFields } from './song';

export interface SongUpdate {
  /** The stored song that receives `fields`, or null to add a new song. */
  songId: string | null;
  fields: SongFields;
}

/** The write that an import makes to one setlist. */
export type SetlistImport =
  | { kind: 'create'; name: string; songs: SongFields[] }
  | { kind: 'append'; setlistId: string; songs: SongFields[] }
  /** `updates` gives the new order. Stored songs that it omits follow, in their current order. */
  | { kind: 'update'; setlistId: string; updates: SongUpdate[] };
