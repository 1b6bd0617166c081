import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { waitForPaint } from '../../hooks/waitForPaint';
import { PaddedColumn, Row } from '../../theme/layout';
import { BodyText } from '../../theme/typography';
import { Button } from '../controls/Button';
import { DialogFrame } from '../dialogs/DialogFrame';
import { useShowDialog } from '../dialogs/DialogProvider';

/** Resolves to the task's result, or to null when the user cancels. */
type RunWithProgress = <Result>(
  title: string,
  task: (signal: AbortSignal) => Promise<Result | null>,
) => Promise<Result | null>;

export function useProgressDialog(): RunWithProgress {
  const t = useTranslate();
  const theme = useTheme();
  const showDialog = useShowDialog();

  return async function runWithProgress(title, task) {
    const controller = new AbortController();
    let closeDialog: ((value: null) => void) | undefined;
    showDialog(close => {
      closeDialog = close;
      return (
        <DialogFrame title={title} placement="center" onCancel={() => close(null)}>
          <PaddedColumn gap={16}>
            <Row gap={12}>
              <ActivityIndicator color={theme.accent} size="large" aria-hidden />
              <BodyText weight="medium" maxFontScale={1.5}>
                {title}
              </BodyText>
            </Row>
            <Button label={t('common.cancel')} onPress={() => close(null)} />
          </PaddedColumn>
        </DialogFrame>
      );
    }).then(() => controller.abort());

    return waitForPaint()
      .then(() => task(controller.signal))
      .then(result => (controller.signal.aborted ? null : result))
      .finally(() => {
        // After a cancellation, the open dialog can be another one.
        if (!controller.signal.aborted) {
          closeDialog?.(null);
        }
      });
  };
}
