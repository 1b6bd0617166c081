import { Fragment, type ReactNode, useState } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '../../components/controls/Touchable';
import { useTranslate } from '../../contexts/TranslationContext';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Caption } from '../../theme/typography';

const PAGE_SIZE = 30;

interface PagedItemsProps<Item> {
  items: readonly Item[];
  initialCount: number;
  renderItem(item: Item): ReactNode;
}

/** Shows the first items and a button for more, so that the sections below stay within reach. */
export function PagedItems<Item>({
  items,
  initialCount,
  renderItem,
}: PagedItemsProps<Item>): ReactNode {
  const t = useTranslate();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;

  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <MoreButton onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
          <Caption weight="semiBold" color="accent">
            {t('import.showMore', { hiddenCount })}
          </Caption>
        </MoreButton>
      )}
    </>
  );
}

const MoreButton = styled(Touchable)`
  min-height: ${MIN_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
`;
