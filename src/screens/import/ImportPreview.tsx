import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Header } from '../../components/layout/Header';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';
import { useTranslate } from '../../contexts/TranslationContext';
import { formatEmptyPreview } from '../../exchange/messages';
import { joinDetails, joinLabels } from '../../locales/formatters';
import { Column, PaddedColumn } from '../../theme/layout';
import { BodyText, Heading } from '../../theme/typography';
import { ColumnsSection } from './ColumnsSection';
import { ConfirmButton } from './ConfirmButton';
import { ModeSection } from './ModeSection';
import { ParsedSetList } from './ParsedSetList';
import { PlanWarning } from './PlanWarning';
import { describeProblemCounts, ProblemsSection } from './ProblemsSection';
import { RoundingChoice } from './RoundingChoice';
import { UpdateSection } from './UpdateSection';
import { type PreviewedFile, useImportPlan } from './useImportPlan';

interface ImportPreviewProps {
  file: PreviewedFile;
  /** `onOpen` opens the file that another app sent when it `isWaiting`, and otherwise the picker. */
  otherFile: { isWaiting: boolean; isBusy: boolean; onOpen(): void };
}

export function ImportPreview({ file, otherFile }: ImportPreviewProps): ReactNode {
  const t = useTranslate();
  const { t: tSpreadsheet } = useTranslation('spreadsheet');
  const { spreadsheet, layouts, preview, updateLayouts, ...planState } = useImportPlan(file);
  const { sets, songCount, sheets, problems } = preview;
  const { plan, options } = planState;
  const emptyNotice = songCount === 0 ? formatEmptyPreview(tSpreadsheet, preview) : null;
  // The mode matters most when a name is taken. Its place stays while the user makes choices.
  const [isModeFirst] = useState(plan.duplicateSetNames.length > 0);

  const totals = joinLabels(
    t('import.setCount', { count: sets.length }),
    t('common.songCount', { count: songCount }),
  );
  const subtitle = joinDetails(
    songCount > 0 && totals,
    describeProblemCounts(t, problems),
    spreadsheet.fileName,
  );
  const otherFileButton = (
    <Button
      variant={emptyNotice ? 'filled' : 'neutral'}
      icon="folder-open-outline"
      label={t(otherFile.isWaiting ? 'import.openWaitingFile' : 'import.chooseAnotherFile')}
      isBusy={otherFile.isBusy}
      onPress={otherFile.onOpen}
    />
  );
  const modeSections = !emptyNotice && (
    <>
      <ModeSection {...planState} />
      <UpdateSection {...planState} />
    </>
  );
  const footer = emptyNotice ? (
    otherFileButton
  ) : (
    <>
      {otherFile.isWaiting && <Notice level="info" message={t('import.fileWaiting')} />}
      {otherFile.isWaiting && otherFileButton}
      <PlanWarning {...planState} />
      <ConfirmButton plan={plan} songCount={songCount} />
    </>
  );

  return (
    <Screen header={<Header title={t('import.title')} subtitle={subtitle} />} footer={footer}>
      <ScrollView>
        {isModeFirst && modeSections && <PaddedColumn gap={16}>{modeSections}</PaddedColumn>}
        <ParsedSetList
          sets={sets}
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
            sheets={sheets}
            layouts={layouts}
            onChangeLayouts={updateLayouts}
          />
          <RoundingChoice
            count={sheets.reduce((sum, sheet) => sum + sheet.decimalBpmCount, 0)}
            isChecked={layouts.some(layout => layout.roundsBpm)}
            onChange={roundsBpm => updateLayouts(layouts.map(layout => ({ ...layout, roundsBpm })))}
          />
          <ProblemsSection problems={problems} mode={options.mode} />
          {!isModeFirst && modeSections}
          {!emptyNotice && !otherFile.isWaiting && otherFileButton}
        </PaddedColumn>
      </ScrollView>
    </Screen>
  );
}
