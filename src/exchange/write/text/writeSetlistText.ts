// Each line is written in its plainest form that the parser reads back unchanged.
import type { LocalDate } from '../../../model/localDate';
import { runSteps } from '../../../model/runSteps';
import { groupBySection } from '../../../model/songGroups';
import type { Steps } from '../../../model/steps';
import { parseLines, readSourceLines } from '../../parse/text/parseLines';
import { quoteText } from '../../parse/text/quotedText';
import type { ListLine } from '../../parse/text/textList';
import { joinLines, type SharedSetlist } from '../sharedSetlist';
import { writeSongLines } from './writeSongLines';

const SAMPLE_NAME = 'Sample';
const SAMPLE_LIST = ['1. First song', '2. Second song'];
/** Only completes dates with no year, which are never written. */
const REFERENCE_DATE = '2000-01-01';

/** Returns what the parser makes of the last of `lines` above a list, or null if it splits it. */
function parseLastLine(lines: readonly string[]): ListLine | null {
  const sourceLines = runSteps(readSourceLines([...lines, ...SAMPLE_LIST]));
  const parsedLines = runSteps(parseLines(sourceLines, REFERENCE_DATE));
  return parsedLines.length === sourceLines.length ? parsedLines[lines.length - 1]! : null;
}

function writeName(name: string): string {
  const line = parseLastLine([name]);
  return line?.role === 'name' && line.text === name ? name : `Setlist: ${quoteText(name)}`;
}

function writeHeading(name: string): string {
  // The first heading follows the setlist's name, and the others follow a song.
  const isReadBack = [[SAMPLE_NAME], SAMPLE_LIST]
    .map(linesAbove => parseLastLine([...linesAbove, `${name}:`]))
    .every(line => line?.role === 'heading' && line.text === name);
  return isReadBack ? `${name}:` : `${quoteText(name)}:`;
}

/**
 * Writes the setlist as a chat message that pastes back as the same set, without hints, notes and
 * starting chords. `formatDate` spells a day in the user's language.
 */
export function* writeSetlistText(
  { name, date, sections, songs }: SharedSetlist,
  formatDate: (date: LocalDate) => string,
): Steps<string> {
  const header = [writeName(joinLines(name))];
  if (date !== null) {
    const dateText = formatDate(date);
    header.push(parseLastLine([dateText])?.date === date ? dateText : date);
  }
  const paragraphs = groupBySection(yield* writeSongLines(songs), sections).map(group =>
    group.section ? [writeHeading(joinLines(group.section.name)), ...group.songs] : group.songs,
  );
  return [header, ...paragraphs].map(lines => lines.join('\n')).join('\n\n');
}
