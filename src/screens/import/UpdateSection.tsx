import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Notice } from '../../components/layout/Notice';
import { Section } from '../../components/layout/Section';
import { StatPanel } from '../../components/layout/StatPanel';
import { useTranslate } from '../../contexts/TranslationContext';
import type { FieldChange } from '../../exchange/plan/planUpdate';
import { joinDetails } from '../../locales/formatters';
import { Column, OutlinedBox, Row, WrappingRow } from '../../theme/layout';
import { BodyText, Caption, FieldLabel } from '../../theme/typography';
import { PagedItems } from './PagedItems';
import type { ImportPlanState } from './useImportPlan';

function ChangeLine({ change }: { change: FieldChange }): ReactNode {
  const t = useTranslate();
  const field = t(`song.fields.${change.field}`);
  const oldValue = change.oldValue || t('import.emptyValue');
  const newValue = change.newValue || t('import.emptyValue');

  return (
    <View
      accessible
      role="group"
      aria-label={t('import.changeSpoken', { field, oldValue, newValue })}
    >
      <FieldLabel>{field}</FieldLabel>
      <WrappingRow gap={4}>
        <Caption>{oldValue}</Caption>
        <NewValueRow gap={4}>
          <Icon name="arrow-right" size={20} color="accent" />
          <Caption weight="medium" color="ink">
            {newValue}
          </Caption>
        </NewValueRow>
      </WrappingRow>
    </View>
  );
}

interface SongChangesProps {
  title: string;
  setlistName: string;
  /** Absent for a new song. */
  changes?: FieldChange[];
}

function SongChanges({ title, setlistName, changes }: SongChangesProps): ReactNode {
  const t = useTranslate();
  return (
    <OutlinedBox $color="line">
      <Column>
        <View>
          <BodyText weight="medium">{title}</BodyText>
          <Caption numberOfLines={1}>
            {joinDetails(!changes && t('songEditor.newTitle'), setlistName)}
          </Caption>
        </View>
        {changes?.map(change => (
          <ChangeLine key={change.field} change={change} />
        ))}
      </Column>
    </OutlinedBox>
  );
}

export function UpdateSection({ options, plan, updateOptions }: ImportPlanState): ReactNode {
  const t = useTranslate();
  const reorderedCount = plan.reorderedSetlists.length;

  return (
    <Section title={t('import.changesTitle')}>
      <StatPanel
        stats={[
          { label: t('import.changed'), count: plan.changedSongs.length },
          { label: t('import.new'), count: plan.newSongCount },
          { label: t('import.unchanged'), count: plan.unchangedSongCount },
        ]}
      />
      {plan.clearableValueCount > 0 && (
        <ChoiceRow
          role="checkbox"
          label={t('import.clearEmptyCells')}
          description={t('import.clearableCount', { count: plan.clearableValueCount })}
          isChecked={options.clearEmptyCells}
          onPress={() => updateOptions({ clearEmptyCells: !options.clearEmptyCells })}
        />
      )}
      {reorderedCount > 0 && (
        <Notice level="info" message={t('import.reordered', { count: reorderedCount })} />
      )}
      {plan.omittedSongCount > 0 && (
        <Notice level="info" message={t('import.omitted', { count: plan.omittedSongCount })} />
      )}
      <PagedItems
        items={[...plan.changedSongs, ...plan.addedSongs]}
        initialCount={10}
        renderItem={song => <SongChanges {...song} />}
      />
    </Section>
  );
}

const NewValueRow = styled(Row)`
  align-items: flex-start;
  max-width: 100%;
`;
