import { groupBy } from '../../model/groupBy';
import type { TableItem } from './parseRows';
import type { ProblemReporter } from './problems';

/** A set can have a song twice, as a reprise. */
const MIN_REPETITION_COUNT = 3;

/** Warns when most titles of a sheet recur within their set, as the labels of a calendar do. */
export function reportRepeatedTitles(
  items: readonly TableItem[],
  reportProblem: ProblemReporter,
): void {
  const songs = items.flatMap(({ setName, content }) =>
    'fields' in content
      ? { setName, title: content.fields.title, rowNumber: content.rowNumber }
      : [],
  );
  const repeatedSongs = [...groupBy(songs, song => `${song.setName}\n${song.title}`).values()]
    .filter(group => group.length >= MIN_REPETITION_COUNT)
    .flat();
  if (repeatedSongs.length > songs.length / 2) {
    const { rowNumber, title } = repeatedSongs[0]!;
    reportProblem(rowNumber, { code: 'repeatedTitles', text: title });
  }
}
