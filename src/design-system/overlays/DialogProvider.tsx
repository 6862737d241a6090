import {
  createContext,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import { Button, type ButtonVariant } from '../components/Button';
import { Column } from '../components/Flex';
import { Text } from '../components/Text';
import { Dialog } from './Dialog';
import { PromptDialog, type PromptDialogProps } from './PromptDialog';

interface ChoiceRequest<Value> {
  title: string;
  message: string;
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
}

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves with undefined when the dialog is closed without a choice. */
  requestChoice<Value>(
    request: ChoiceRequest<Value>,
  ): Promise<Value | undefined>;
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  showPrompt(
    props: Omit<PromptDialogProps, 'onClose'> & { onClose?: () => void },
  ): void;
}

function createDialogs(setDialog: (dialog: ReactNode) => void): Dialogs {
  function requestChoice<Value>({
    title,
    message,
    choices,
  }: ChoiceRequest<Value>): Promise<Value | undefined> {
    return new Promise(resolve => {
      function closeDialog(value?: Value): void {
        setDialog(null);
        resolve(value);
      }
      setDialog(
        <Dialog title={title} onClose={() => closeDialog()}>
          <Text color="textSecondary">{message}</Text>
          <Column gap="sm">
            {choices.map(({ value, label, variant }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => closeDialog(value)}
              />
            ))}
          </Column>
        </Dialog>,
      );
    });
  }

  return {
    requestChoice,
    async requestConfirmation({
      confirmLabel,
      cancelLabel = 'Go back',
      isDestructive,
      ...text
    }) {
      const choices: ChoiceRequest<boolean>['choices'] = [
        {
          value: true,
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
        },
        { value: false, label: cancelLabel, variant: 'neutral' },
      ];
      return (await requestChoice({ ...text, choices })) ?? false;
    },
    showPrompt(props) {
      function closeDialog(): void {
        setDialog(null);
        props.onClose?.();
      }
      setDialog(<PromptDialog {...props} onClose={closeDialog} />);
    },
  };
}

const DialogContext = createContext<Dialogs | null>(null);

export function DialogProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const dialogs = useMemo(() => createDialogs(setDialog), []);
  return (
    <DialogContext value={dialogs}>
      {children}
      {dialog}
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogContext);
  if (!dialogs) {
    throw new Error('useDialogs requires a DialogProvider ancestor');
  }
  return dialogs;
}
