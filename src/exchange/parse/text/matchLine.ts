import { EMPTY_SONG_FIELDS, type SongFields } from '../../../model/song';
import { getSongIdentity } from '../../../model/songIdentity';
import type { KnownSong, RepertoireMatcher } from './repertoireMatcher';
import type { ListLine } from './textList';

export interface MatchedLine extends ListLine {
  /** The repertoire's song that the line names. */
  knownSong: KnownSong | null;
  /** The songs that the line may mean. Without a `knownSong`, they are a question to the user. */
  candidates: KnownSong[];
}

const MAX_CANDIDATE_COUNT = 4;

/** A song with no artist stays as it is. */
export function swapTitleAndArtist(song: SongFields): SongFields {
  return song.artist === '' ? song : { ...song, title: song.artist, artist: song.title };
}

function findSameSong(song: SongFields, matcher: RepertoireMatcher): KnownSong | undefined {
  const songs = matcher.findByTitle(song.title);
  if (song.artist === '' && songs.length <= 1) {
    return songs[0];
  }
  const identity = getSongIdentity(song);
  return songs.find(known => known.identity === identity);
}

export function matchLine(line: ListLine, matcher: RepertoireMatcher): MatchedLine {
  // The repertoire can show that "Love - Hate" is one title, or that the artist comes first.
  const { title, artist } = line.song;
  const isSplit = line.text !== title && line.text !== artist;
  const readings = [
    line.song,
    ...(isSplit ? [{ ...EMPTY_SONG_FIELDS, title: line.text }] : []),
    ...(artist === '' ? [] : [swapTitleAndArtist(line.song)]),
  ];
  for (const song of readings) {
    const knownSong = findSameSong(song, matcher);
    if (knownSong) {
      return { ...line, song, knownSong, candidates: [knownSong] };
    }
  }
  const sameTitleSongs = matcher.findByTitle(title);
  const candidates = sameTitleSongs.length > 0 ? sameTitleSongs : matcher.findBySimilarTitle(title);
  return { ...line, knownSong: null, candidates: candidates.slice(0, MAX_CANDIDATE_COUNT) };
}
