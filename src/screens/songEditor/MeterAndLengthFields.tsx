import type { ReactNode } from 'react';

import { IconButton } from '../../components/controls/IconButton';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { TextField } from '../../components/forms/TextField';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { formatMeter } from '../../locales/formatMeter';
import { lengthTextSchema } from '../../model/fieldSchemas';
import { COMMON_METERS, getBarAccents } from '../../model/meter';
import { formatLength } from '../../model/songLength';
import { FieldPair } from './FieldPair';
import type { InputRefs } from './inputRefs';
import { useSongField } from './useSongField';

export function MeterAndLengthFields({ inputRefs }: { inputRefs: InputRefs }): ReactNode {
  const t = useTranslate();
  const { showMenu } = useDialogs();
  const runAction = useAction();
  const { meterRef, lengthSecondsRef } = inputRefs;
  const meterField = useSongField('meter');
  const lengthField = useSongField('lengthSeconds');

  async function chooseMeter(): Promise<void> {
    const options = [
      {
        value: '',
        label: t('songEditor.noMeter'),
        description: t('songEditor.noMeterDescription'),
      },
      ...COMMON_METERS.map(value => ({
        value,
        label: formatMeter(t, value),
        description: t('songEditor.clickCount', {
          clickCount: getBarAccents(value, 0, false).length,
        }),
      })),
    ];
    const meter = await showMenu({
      title: meterField.label,
      items: options.map(option => ({ ...option, isCurrent: option.value === meterField.value })),
    });
    if (meter !== null) {
      meterField.onChangeText(meter);
    }
  }

  function reformatLength(): void {
    const seconds = lengthTextSchema.safeParse(lengthField.value).data;
    if (seconds) {
      lengthField.onChangeText(formatLength(seconds));
    }
  }

  return (
    <FieldPair>
      <TextField
        {...meterField}
        value={formatMeter(t, meterField.value)}
        ref={meterRef}
        nextInputRef={lengthSecondsRef}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        trailing={
          <IconButton
            icon="chevron-down"
            label={t('songEditor.chooseMeter')}
            onPress={() => runAction(chooseMeter)}
          />
        }
      />
      <TextField
        {...lengthField}
        ref={lengthSecondsRef}
        enterKeyHint="done"
        inputMode="decimal"
        helperText={t('songEditor.lengthHelp')}
        selectTextOnFocus
        onBlur={reformatLength}
      />
    </FieldPair>
  );
}
