import type { ReactNode } from 'react';

import type { SetlistFields } from '../../model/setlist';
import { getFirstGrapheme } from '../../model/text';
import { BodyText } from '../../theme/typography';
import { Swatch } from './Swatch';

interface SetlistBadgeProps {
  setlist: Pick<SetlistFields, 'name' | 'color'>;
  size: number;
}

/** The setlist's colour with its initial, so that colour is not the only identifier. */
export function SetlistBadge({ setlist, size }: SetlistBadgeProps): ReactNode {
  return (
    <Swatch testID="setlist-badge" $color={setlist.color} $size={size} aria-hidden>
      <BodyText size={size / 2} weight="semiBold" color="onSwatch">
        {getFirstGrapheme(setlist.name.toUpperCase())}
      </BodyText>
    </Swatch>
  );
}
