import type { LocalDate } from '../../model/localDate';
import { mapInPhases, type Steps } from '../../model/steps';
import { normalizeText } from '../../model/text';
import type { Table, TableRow } from '../table';
import { listPossibleDates } from './cells/dateCell';
import { getShortText } from './cells/textCell';
import { findBlockLabels, listBlockLayouts, selectBlockRows } from './columns/blocks';
import { sampleColumns } from './columns/columnValues';
import { type Layout, splitRows } from './layout';
import { matchHeader } from './matchHeader';
import { type ParsedRows, parseRows, type TableItem } from './parseRows';
import type { ProblemReporter } from './problems';
import { parseSectionMarker, type SectionMarker } from './sectionHeadings';

function findHeading(texts: readonly (string | undefined)[]): SectionMarker | undefined {
  return texts
    .flatMap(text => parseSectionMarker(text ?? '') ?? [])
    .find(marker => marker.kind === 'heading');
}

function prependHeading(items: readonly TableItem[], heading?: SectionMarker): TableItem[] {
  const [firstItem] = items;
  const startsWithSong = firstItem && 'fields' in firstItem.content;
  return heading && startsWithSong ? [{ ...firstItem, content: heading }, ...items] : [...items];
}

function listCells(row: TableRow | undefined): (string | undefined)[] {
  return Object.values(row?.cells ?? []);
}

/** Reads a row such as "Date: | 3 May 2027" above the header. */
function findLabelledDate(leadingRows: readonly TableRow[]): LocalDate | null {
  const [, text] =
    leadingRows
      .map(row => sampleColumns([row], 1).flat())
      .find(([label = '']) => matchHeader(label)?.field === 'date') ?? [];
  const dates = listPossibleDates(getShortText(text));
  return dates.length === 1 ? dates[0]! : null;
}

/** Reads the songs and headings of a table, or of its side-by-side blocks from left to right. */
export function* parseTable(
  table: Table,
  layout: Layout,
  reportProblem: ProblemReporter,
): Steps<ParsedRows> {
  const { leadingRows, headerRow, bodyRows } = splitRows(table, layout);
  const blocks = listBlockLayouts(layout, headerRow);
  const getTitleHeader = (block: Layout): string | undefined =>
    headerRow?.cells[block.columnIndexes.title!];

  if (blocks.length === 1) {
    const { items, omittedLabels } = yield* parseRows(bodyRows, headerRow, layout, reportProblem);
    const date = findLabelledDate(leadingRows);
    for (const { content } of items) {
      if ('fields' in content) {
        content.date ??= date;
      }
    }
    // "Set 1" can stand in the header row or above it.
    const heading = findHeading([
      getTitleHeader(layout),
      listCells(headerRow)[0],
      listCells(leadingRows.at(-1))[0],
    ]);
    return { items: prependHeading(items, heading), omittedLabels };
  }

  const labels = findBlockLabels(leadingRows, blocks.length);
  const results = yield* mapInPhases(blocks, function* parseBlock(block, index) {
    const result = yield* parseRows(
      selectBlockRows(bodyRows, block),
      headerRow,
      block,
      reportProblem,
    );
    const heading = findHeading([getTitleHeader(block), labels[index] ?? `Set ${index + 1}`]);
    // Any other label, such as "Friday", names a setlist.
    const label = heading ? '' : normalizeText(labels[index]!);
    const items = result.items.map(item => ({ ...item, setName: item.setName || label }));
    return { ...result, items: prependHeading(items, heading) };
  });
  return {
    items: results.flatMap(result => result.items),
    omittedLabels: results.flatMap(result => result.omittedLabels),
  };
}
