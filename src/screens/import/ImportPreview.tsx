import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useSnapshotGuard } from '../../components/backup/useSnapshotGuard';
import { Button, PrimaryButton } from '../../components/controls/Button';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useStore } from '../../contexts/LibraryContext';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { formatEmptyPreview } from '../../exchange/messages';
import { detectLayouts } from '../../exchange/parse/layout';
import { createPreview } from '../../exchange/parse/preview';
import type { Spreadsheet } from '../../exchange/table';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { joinDetails, joinLabels } from '../../locales/formatters';
import { useStackNavigation } from '../../navigation/routes';
import { Column, PaddedColumn } from '../../theme/layout';
import { BodyText, Heading } from '../../theme/typography';
import { ColumnsSection } from './ColumnsSection';
import { ModeSection } from './ModeSection';
import { ParsedSetList } from './ParsedSetList';
import { PlanWarning } from './PlanWarning';
import { ProblemsSection } from './ProblemsSection';
import { UpdateSection } from './UpdateSection';
import { useImportPlan } from './useImportPlan';

interface ImportPreviewProps {
  spreadsheet: Spreadsheet;
  onDiscard(): void;
}

export function ImportPreview({ spreadsheet, onDiscard }: ImportPreviewProps): ReactNode {
  const t = useTranslate();
  const { t: tSpreadsheet } = useTranslation('spreadsheet');
  const navigation = useStackNavigation();
  const store = useStore();
  const setToast = useSetToast();
  const runAction = useAction();
  const runWithSnapshot = useSnapshotGuard('import');
  const { isBusy, runWhileBusy } = useBusyState();
  const [layouts, setLayouts] = useState(() => detectLayouts(spreadsheet.tables));
  const preview = useMemo(
    () => createPreview(spreadsheet, layouts, tSpreadsheet('fallbackSetName')),
    [spreadsheet, layouts, tSpreadsheet],
  );
  const planState = useImportPlan(preview.sets);
  const { plan, options } = planState;
  const isUpdate = options.mode === 'update';
  const count = preview.songCount;
  const emptyNotice = count === 0 ? formatEmptyPreview(tSpreadsheet, preview) : null;

  async function importSongs(): Promise<void> {
    const writeImports = (): Promise<void> => store.importSetlists(plan.imports);
    await (isUpdate ? runWithSnapshot(writeImports) : writeImports());
    navigation.popTo('Tabs', { screen: 'Setlists' });
    setToast({
      level: 'success',
      message: isUpdate ? t('import.updated') : t('import.imported', { count }),
    });
  }

  const totals = joinLabels(
    t('import.setCount', { count: preview.sets.length }),
    t('common.songCount', { count }),
  );

  const footer = emptyNotice ? (
    <Button variant="accent" label={t('import.chooseAnotherFile')} onPress={onDiscard} />
  ) : (
    <>
      <PlanWarning {...planState} />
      <PrimaryButton
        label={t('import.confirm', { count })}
        disabled={!plan.isComplete}
        isBusy={isBusy}
        onPress={() => runAction(() => runWhileBusy(importSongs))}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t('import.title')}
          subtitle={joinDetails(spreadsheet.fileName, count > 0 && totals)}
        />
      }
      footer={footer}
    >
      <ScrollView>
        <ParsedSetList
          sets={preview.sets}
          setlistCount={planState.setlistCount}
          targetSetlists={plan.targetSetlists}
        />
        <PaddedColumn gap={16}>
          {emptyNotice && (
            <Column gap={4}>
              <Heading>{emptyNotice.title}</Heading>
              <BodyText color="muted">{emptyNotice.detail}</BodyText>
            </Column>
          )}
          <ColumnsSection
            tables={spreadsheet.tables}
            layouts={layouts}
            sheets={preview.sheets}
            onChangeLayouts={setLayouts}
          />
          <ProblemsSection problems={preview.problems} mode={options.mode} />
          {count > 0 && <ModeSection {...planState} />}
          {count > 0 && isUpdate && <UpdateSection {...planState} />}
        </PaddedColumn>
      </ScrollView>
    </Screen>
  );
}
