import { useShowDialog } from './DialogProvider';
import { type Menu, MenuDialog } from './MenuDialog';
import { type Question, QuestionDialog } from './QuestionDialog';

interface Confirmation extends Omit<Question<true>, 'answers'> {
  confirmLabel: string;
}

interface Dialogs {
  /** Resolves to null when the user cancels. */
  showMenu<Value>(menu: Menu<Value>): Promise<Value | null>;
  /** Resolves to null when the user cancels. */
  askQuestion<Value>(question: Question<Value>): Promise<Value | null>;
  /** Asks before a destructive action. */
  confirmAction(confirmation: Confirmation): Promise<boolean>;
}

export function useDialogs(): Dialogs {
  const showDialog = useShowDialog();

  const showMenu: Dialogs['showMenu'] = menu =>
    showDialog(close => <MenuDialog {...menu} onClose={close} />);

  const askQuestion: Dialogs['askQuestion'] = question =>
    showDialog(close => <QuestionDialog {...question} onClose={close} />);

  const confirmAction: Dialogs['confirmAction'] = async ({ confirmLabel, ...question }) => {
    const answers = [{ value: true, label: confirmLabel, variant: 'danger' }] as const;
    return (await askQuestion({ ...question, answers })) ?? false;
  };

  return { showMenu, askQuestion, confirmAction };
}
