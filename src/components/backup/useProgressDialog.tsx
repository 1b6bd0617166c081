import {
  createRef,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';

import { DIALOG_DELAY_MS, throttleProgress } from '../../hooks/throttleProgress';
import type { ProgressListener } from '../../model/runSteps';
import { useStackNavigation } from '../../navigation/routes';
import { PaddedColumn } from '../../theme/layout';
import { DialogFrame } from '../dialogs/DialogFrame';
import { useShowDialog } from '../dialogs/DialogProvider';
import { DialogTitle } from '../dialogs/DialogTitle';
import { TaskProgressBar } from './TaskProgressBar';

type SetFraction = (fraction: number) => void;

function ProgressDialog({ title, ref }: { title: string; ref: Ref<SetFraction> }): ReactNode {
  const navigation = useStackNavigation();
  const [fraction, setFraction] = useState(0);
  useImperativeHandle(ref, () => setFraction, []);

  // The frame consumes taps and Android's Back, but not the iOS back swipe.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <DialogFrame title={title} placement="center" onCancel={() => {}}>
      <PaddedColumn gap={16}>
        <DialogTitle title={title} />
        <TaskProgressBar label={title} fraction={fraction} />
      </PaddedColumn>
    </DialogFrame>
  );
}

type RunWithProgress = <Result>(
  title: string,
  runTask: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs a task behind a dialog that the user cannot dismiss. */
export function useProgressDialog(): RunWithProgress {
  const showDialog = useShowDialog();

  return (title, runTask) => {
    const setFractionRef = createRef<SetFraction>();
    let closeDialog: ((value: null) => void) | undefined;
    const timer = setTimeout(() => {
      showDialog(close => {
        closeDialog = close;
        return <ProgressDialog ref={setFractionRef} title={title} />;
      });
    }, DIALOG_DELAY_MS);
    return runTask(throttleProgress(fraction => setFractionRef.current?.(fraction))).finally(() => {
      clearTimeout(timer);
      closeDialog?.(null);
    });
  };
}
