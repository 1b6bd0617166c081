import type { ReactNode } from 'react';

import { TextField } from '../../components/forms/TextField';
import type { InputRefs } from './inputRefs';
import { TapTempoButton } from './TapTempoButton';
import { useSongField } from './useSongField';

export function BpmField({ inputRefs }: { inputRefs: InputRefs }): ReactNode {
  const { bpmRef, hintRef } = inputRefs;
  const bpmField = useSongField('bpm');

  return (
    <TextField
      {...bpmField}
      ref={bpmRef}
      nextInputRef={hintRef}
      inputMode="numeric"
      accessory={<TapTempoButton onTempo={bpm => bpmField.onChangeText(String(bpm))} />}
    />
  );
}
