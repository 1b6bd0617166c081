import type { SectionFields } from '../../model/section';
import type { SetlistImport, SongUpdate } from '../../model/setlistImport';
import { pickSongFields } from '../../model/song';
import { mapInSteps, type Steps } from '../../model/steps';
import { findCommonDate } from '../parse/buildSet';
import type { ParsedSong } from '../parse/parseSong';
import { arrangeSections } from './arrangeSections';
import type { ImportTarget } from './importTargets';
import { pairSongs, type SongPairing } from './pairSongs';
import { compareSong } from './songChanges';
import { createUpdateSummary, listSetlistChanges, type UpdateSummary } from './updateSummary';

export interface UpdateOptions {
  clearEmptyCells: boolean;
  /** The stored songs whose offered rename the user accepted. */
  renamedSongIds: ReadonlySet<string>;
}

function planSetlist(
  target: ImportTarget,
  pairing: SongPairing,
  { clearEmptyCells }: UpdateOptions,
  summary: UpdateSummary,
): SetlistImport {
  const { name, setlist } = target;

  function planSong(song: ParsedSong): SongUpdate {
    const storedSong = pairing.getStoredSong(song);
    if (!storedSong) {
      summary.addedSongs.push({ title: song.fields.title, setlistName: name });
      return { songId: null, fields: song.fields };
    }
    const source = pairing.getSource(song)!;
    const { fields, changes, clearableValueCount } = compareSong(song, storedSong, clearEmptyCells);
    const move = { field: 'setlist', oldValue: source.name, newValue: name } as const;
    const allChanges = source === target ? changes : [move, ...changes];
    summary.clearableValueCount += clearableValueCount;
    if (allChanges.length > 0) {
      summary.changedSongs.push({
        title: storedSong.title,
        setlistName: name,
        changes: allChanges,
      });
    } else {
      summary.unchangedSongCount += 1;
    }
    return { songId: storedSong.id, fields };
  }

  const updates: SongUpdate[] = [];
  const sections: SectionFields[] = [];
  for (const group of arrangeSections(target, pairing)) {
    if (group.section) {
      sections.push({ name: group.section.name, startPosition: updates.length });
    }
    for (const song of group.songs) {
      updates.push(
        'id' in song ? { songId: song.id, fields: pickSongFields(song) } : planSong(song),
      );
    }
  }
  // A moved row still has the Date cell of its old setlist, and an unedited row has the old date.
  const date = findCommonDate(
    target.songs.filter(song => song.date !== (pairing.getSource(song) ?? target).setlist?.date),
  );
  if (!setlist) {
    return { kind: 'createFromUpdates', name, date, sections, updates };
  }

  for (const { title } of target.storedSongs.filter(song => !pairing.getDestination(song))) {
    summary.omittedSongs.push({ title, setlistName: name });
  }
  const keptIds = target.storedSongs
    .filter(song => (pairing.getDestination(song) ?? target) === target)
    .map(song => song.id);
  const keptIdSet = new Set<string | null>(keptIds);
  const keptUpdates = updates.filter(update => keptIdSet.has(update.songId));
  if (keptUpdates.some((update, index) => update.songId !== keptIds[index])) {
    summary.reorderedSetlistCount += 1;
  }
  const changes = listSetlistChanges(
    { ...setlist, sections: target.storedSections, songCount: target.storedSongs.length },
    {
      name,
      date: date ?? setlist.date,
      sections,
      songCount: updates.length + keptIds.length - keptUpdates.length,
    },
  );
  if (changes.length > 0) {
    summary.changedSetlists.push({ title: setlist.name, changes });
  }
  const newName = name === setlist.name ? undefined : name;
  return { kind: 'update', setlistId: setlist.id, name: newName, date, sections, updates };
}

export function* planUpdate(
  targets: readonly ImportTarget[],
  options: UpdateOptions,
): Steps<{ imports: SetlistImport[]; update: UpdateSummary }> {
  const pairing = yield* pairSongs(targets, options.renamedSongIds);
  const update = createUpdateSummary(pairing.renameOffers);
  const imports = yield* mapInSteps(targets, target =>
    planSetlist(target, pairing, options, update),
  );
  return { imports, update };
}
