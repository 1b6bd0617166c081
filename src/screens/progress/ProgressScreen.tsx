import type { ReactNode } from 'react';

import { DeferredContent } from '../../components/layout/DeferredContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useTranslate } from '../../contexts/TranslationContext';
import type { RouteProps } from '../../navigation/routes';
import { useLiveQuery } from '../../queries/useLiveQuery';
import { ProgressList } from './ProgressList';

export function ProgressScreen({ route }: RouteProps<'Progress'>): ReactNode {
  const { setlistId } = route.params;
  const t = useTranslate();
  const setlist = useLiveQuery(store => store.getSetlistOverview(setlistId), [setlistId]);

  return (
    <Screen
      header={
        <Header title={t('progress.title')} subtitle={setlist.name} setlistColor={setlist.color} />
      }
    >
      <DeferredContent>
        <ProgressList setlist={setlist} />
      </DeferredContent>
    </Screen>
  );
}
