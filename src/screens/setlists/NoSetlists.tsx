import type { ReactNode } from 'react';

import { Button, PrimaryButton } from '../../components/controls/Button';
import { ListIllustration } from '../../components/illustrations/ListIllustration';
import { EmptyState } from '../../components/layout/EmptyState';
import { Swatch } from '../../components/setlist/Swatch';
import { useTranslate } from '../../contexts/TranslationContext';
import { SETLIST_COLORS } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';

export function NoSetlists(): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();

  return (
    <EmptyState
      title={t('setlists.emptyTitle')}
      message={t('setlists.emptyMessage')}
      illustration={
        <ListIllustration>
          <Swatch $color={SETLIST_COLORS.blue} />
          <Swatch $color={SETLIST_COLORS.pink} />
          <Swatch $color={SETLIST_COLORS.gold} />
        </ListIllustration>
      }
    >
      <PrimaryButton
        icon="plus"
        label={t('setlists.create')}
        onPress={() => navigation.navigate('SetlistEditor', {})}
      />
      <Button
        variant="accent"
        icon="tray-arrow-down"
        fontSize={20}
        label={t('import.title')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
