import isEqual from 'fast-deep-equal/es6';
import { memo, type ReactNode } from 'react';

import { listSizeDetails } from '../../components/setlist/listSizeDetails';
import { SectionLabels } from '../../components/setlist/SectionHeading';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinDetails, joinLabels } from '../../locales/formatters';
import type { SetlistSection } from '../../model/section';
import type { SetlistColor } from '../../model/setlist';
import { getSetlistTint } from '../../theme/palettes';
import { DraggableRow, type DragProps } from './DraggableRow';
import type { SectionItem } from './listItems';

interface SectionRowProps {
  item: SectionItem;
  drag: DragProps;
  color: SetlistColor;
  onPress(section: SetlistSection): void;
}

function SectionRowBase({ item, drag, color, onPress }: SectionRowProps): ReactNode {
  const { section } = item;
  const details = listSizeDetails(useTranslate(), item);

  return (
    <DraggableRow
      item={item}
      drag={drag}
      tint={getSetlistTint(color)}
      aria-label={joinLabels(section.name, ...details)}
      onPress={() => onPress(section)}
    >
      <SectionLabels name={section.name} details={joinDetails(...details)} />
    </DraggableRow>
  );
}

export const SectionRow = memo(SectionRowBase, isEqual);
