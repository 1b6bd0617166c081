import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/layout/Notice';
import { Swatch } from '../../components/setlist/Swatch';
import { useTranslate } from '../../contexts/TranslationContext';
import type { SongCopy } from '../../model/repertoire';
import type { SetlistItem } from '../../model/setlist';
import type { CopyEdit } from '../../model/sharedEdit';
import { Column, Row, WrappingRow } from '../../theme/layout';
import { BodyText, Caption, FieldLabel } from '../../theme/typography';
import { formatFieldNames } from './formatFieldNames';

interface EditScopeDetailsProps {
  /** The other setlists that saving in all setlists would change. */
  changedSetlists: readonly SetlistItem[];
  /** The edits of the copies that keep a value of their own. */
  keptEdits: readonly CopyEdit<SongCopy>[];
  isRename: boolean;
}

const MAX_NAMED_SETLIST_COUNT = 3;

export function EditScopeDetails({
  changedSetlists,
  keptEdits,
  isRename,
}: EditScopeDetailsProps): ReactNode {
  const t = useTranslate();
  const unnamedCount = changedSetlists.length - MAX_NAMED_SETLIST_COUNT;
  const remarks = keptEdits
    .slice(0, MAX_NAMED_SETLIST_COUNT)
    .map(({ copy, keptFields }): string =>
      t('editScope.keepsOwn', { name: copy.setlist.name, fields: formatFieldNames(t, keptFields) }),
    );
  if (keptEdits.length > remarks.length) {
    remarks.push(t('editScope.moreSets', { count: keptEdits.length - remarks.length }));
  }
  if (isRename) {
    remarks.push(t('editScope.rename'));
  }

  return (
    <>
      <Column gap={4} style={styles.section}>
        <FieldLabel>{t('editScope.changedSets')}</FieldLabel>
        <WrappingRow gap={4}>
          {changedSetlists.slice(0, MAX_NAMED_SETLIST_COUNT).map(({ id, name, color }) => (
            <Row key={id} style={styles.setlist}>
              <Swatch $color={color} $size={16} />
              <BodyText numberOfLines={1}>{name}</BodyText>
            </Row>
          ))}
          {unnamedCount > 0 && (
            <Caption>{t('editScope.moreSets', { count: unnamedCount })}</Caption>
          )}
        </WrappingRow>
      </Column>
      {remarks.length > 0 && <Notice level="warning" message={remarks.join('\n')} />}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginVertical: 4 },
  setlist: { maxWidth: '100%', paddingRight: 12 },
});
