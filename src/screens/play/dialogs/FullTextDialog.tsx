import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { FACT_FIELDS, listFactFields } from '../../../components/song/factFields';
import { useTranslate } from '../../../contexts/TranslationContext';
import type { Song } from '../../../model/song';
import { PaddedColumn } from '../../../theme/layout';
import { BodyText } from '../../../theme/typography';
import { FullScreenDialog } from './FullScreenDialog';

/** The whole title, artist and facts, for a song where one of them ends in an ellipsis. */
export function FullTextDialog({ song, onClose }: { song: Song; onClose(): void }): ReactNode {
  const t = useTranslate();

  return (
    <FullScreenDialog title={t('song.fields.title')} onCancel={onClose}>
      <ScrollView tabIndex={0}>
        <PaddedColumn gap={12}>
          <BodyText weight="semiBold">{song.title}</BodyText>
          {song.artist !== '' && <BodyText color="muted">{song.artist}</BodyText>}
          {listFactFields(song).map(field => (
            <BodyText key={field} color="muted">
              {t(FACT_FIELDS[field].labelKey)} <BodyText weight="semiBold">{song[field]}</BodyText>
            </BodyText>
          ))}
        </PaddedColumn>
      </ScrollView>
    </FullScreenDialog>
  );
}
