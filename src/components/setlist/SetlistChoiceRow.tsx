import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinLabels } from '../../locales/formatters';
import type { SetlistItem } from '../../model/setlist';
import { Fill } from '../../theme/layout';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { BodyText, Caption } from '../../theme/typography';
import { Touchable } from '../controls/Touchable';
import { ChoiceIcon } from '../forms/ChoiceRow';
import { SetlistBadge } from './SetlistBadge';

interface SetlistChoiceRowProps {
  setlist: SetlistItem;
  description: string;
  isChecked: boolean;
  onPress(): void;
}

/** A radio button for a setlist. A long name ends in an ellipsis instead of breaking mid-word. */
export function SetlistChoiceRow({
  setlist,
  description,
  isChecked,
  onPress,
}: SetlistChoiceRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={joinLabels(setlist.name, description)}
      aria-checked={isChecked}
      style={styles.row}
      onPress={onPress}
    >
      <ChoiceIcon role="radio" isChecked={isChecked} />
      <Fill>
        <BodyText weight="medium" numberOfLines={1}>
          {setlist.name}
        </BodyText>
        <Caption>{description}</Caption>
      </Fill>
      <SetlistBadge setlist={setlist} size={32} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 6,
  },
});
