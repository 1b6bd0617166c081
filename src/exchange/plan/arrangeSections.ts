import { groupBy } from '../../model/groupBy';
import { type SectionFields } from '../../model/section';
import { groupBySection, type SongGroup } from '../../model/songGroups';
import { getNameKey } from '../names';
import type { ParsedSong } from '../parse/parseSong';
import type { ImportTarget } from './importTargets';
import type { SongPairing } from './pairSongs';
import type { StoredSong } from './storedLibrary';

type Group = SongGroup<ParsedSong | StoredSong, SectionFields>;

/** Drops a section that only a moved row names, because that cell is left from its old setlist. */
function listFileSections(target: ImportTarget, { getSource }: SongPairing): SectionFields[] {
  const isStale = (song: ParsedSong): boolean => {
    const source = getSource(song) ?? target;
    return source !== target && source.storedSectionNames.has(song.sectionName);
  };
  return groupBySection(target.songs, target.sections).flatMap(({ section, songs }) => {
    const namingSongs = songs.filter(song => song.sectionName !== '');
    return !section || (namingSongs.length > 0 && namingSongs.every(isStale)) ? [] : [section];
  });
}

/** Keeps as many of the setlist's own songs above each heading as there were before. */
function placeStoredSections(target: ImportTarget, pairing: SongPairing): SectionFields[] {
  const ownPositions = target.songs.flatMap((song, position) =>
    pairing.getSource(song) === target ? [position] : [],
  );
  let songCountAbove = 0;
  return groupBySection(target.storedSongs, target.storedSections).flatMap(({ section, songs }) => {
    const position = ownPositions[songCountAbove] ?? target.songs.length;
    songCountAbove += songs.filter(song => pairing.getDestination(song) === target).length;
    return section
      ? [{ name: section.name, startPosition: section.startPosition && position }]
      : [];
  });
}

function getSectionKey({ section }: Group): string {
  return getNameKey(section?.name ?? '');
}

/**
 * Returns the setlist's sections after an update, with their rows. A stored song that the file omits
 * follows the rows of its section. It is not returned when it has no section to follow.
 */
export function arrangeSections(target: ImportTarget, pairing: SongPairing): Group[] {
  const fileSections = listFileSections(target, pairing);
  const sections = fileSections.length > 0 ? fileSections : placeStoredSections(target, pairing);
  const groups: Group[] = groupBySection(target.songs, sections);
  const groupsByKey = groupBy([...groups].reverse(), getSectionKey);
  const storedGroups = groupBySection(target.storedSongs, target.storedSections);

  for (const storedGroup of target.storedSections.length > 0 ? storedGroups : []) {
    const omittedSongs = storedGroup.songs.filter(song => !pairing.getDestination(song));
    const group = groupsByKey.get(getSectionKey(storedGroup))?.pop();
    if (group) {
      group.songs = group.songs.concat(omittedSongs);
    } else if (omittedSongs.length > 0 && omittedSongs.length === storedGroup.songs.length) {
      // The file omits the whole group. Songs above the first heading stay there.
      groups.splice(storedGroup.section ? groups.length : 0, 0, storedGroup);
    }
  }
  return groups;
}
