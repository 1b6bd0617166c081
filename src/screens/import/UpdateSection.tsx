import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/layout/Section';
import { Notice } from '../../components/Notice';
import { StatPanel } from '../../components/StatPanel';
import type { FieldChange } from '../../spreadsheet/planUpdate';
import { OutlinedBox, WrappingRow } from '../../theme/layout';
import { BodyText, Caption } from '../../theme/typography';
import { PagedItems } from './PagedItems';
import type { ImportPlanState } from './useImportPlan';

function ChangeLine({ change }: { change: FieldChange }): ReactNode {
  const { t } = useTranslation();
  const field = t(`song.fields.${change.field}`);
  const oldValue = change.oldValue || t('import.emptyValue');
  const newValue = change.newValue || t('import.emptyValue');

  return (
    <WrappingRow
      $gap={4}
      accessible
      role="group"
      aria-label={t('import.changeSpoken', { field, oldValue, newValue })}
    >
      <Caption $weight="semiBold">{field}</Caption>
      <Caption>{oldValue}</Caption>
      <Icon name="arrow-right" size={18} color="accent" />
      <Caption $weight="medium" $color="ink">
        {newValue}
      </Caption>
    </WrappingRow>
  );
}

export function UpdateSection({ options, plan, updateOptions }: ImportPlanState): ReactNode {
  const { t } = useTranslation();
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
      <PagedItems
        items={plan.changedSongs}
        initialCount={10}
        renderItem={({ title, setlistName, changes }) => (
          <OutlinedBox $color="line">
            <BodyText $weight="medium">{title}</BodyText>
            <Caption numberOfLines={1}>{setlistName}</Caption>
            {changes.map(change => (
              <ChangeLine key={change.field} change={change} />
            ))}
          </OutlinedBox>
        )}
      />
    </Section>
  );
}
