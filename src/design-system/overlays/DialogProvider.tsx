import {
  createContext,
  type Dispatch,
  Fragment,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useMemo,
  useState,
} from 'react';
import { Button, type ButtonVariant } from '../components/Button';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';
import { useIsShort } from '../layout/useIsShort';
import { Dialog } from './Dialog';
import { ModalStack } from './ModalStack';
import { PromptDialog, type PromptDialogProps } from './PromptDialog';

const MAX_INLINE_CHOICE_COUNT = 2;

interface DialogText {
  title: string;
  message: string;
}

interface ChoiceRequest<Value> extends DialogText {
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
}

interface ConfirmationRequest extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** For a caller that a resize remounts, such as a Screen's toolbar, whose own dialog would close. */
  showDialog(renderDialog: (closeDialog: () => void) => ReactNode): void;
  /** Resolves with undefined when the dialog is closed without a choice. */
  requestChoice<Value>(
    request: ChoiceRequest<Value>,
  ): Promise<Value | undefined>;
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Resolves when the user closes the dialog. */
  showMessage(text: DialogText): Promise<void>;
  showPrompt(
    props: Omit<PromptDialogProps, 'onClose'> & { onClose?: () => void },
  ): void;
}

function ChoiceDialog<Value>({
  title,
  message,
  choices,
  onClose,
}: ChoiceRequest<Value> & { onClose: (value?: Value) => void }): ReactNode {
  const isInline = useIsShort() && choices.length <= MAX_INLINE_CHOICE_COUNT;
  const Buttons = isInline ? Row : Column;
  const actions = (
    <Buttons gap="sm" align="stretch">
      {choices.map(({ value, label, variant }) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          fill={isInline}
          onPress={() => onClose(value)}
        />
      ))}
    </Buttons>
  );
  return (
    <Dialog title={title} onClose={() => onClose()} actions={actions}>
      <Text color="textSecondary">{message}</Text>
    </Dialog>
  );
}

function createDialogs(
  setElements: Dispatch<SetStateAction<ReactElement[]>>,
): Dialogs {
  let nextKey = 0;

  /** `removeDialog` affects only its own dialog, because a slow request can finish after another has opened. */
  function addDialog(
    renderDialog: (removeDialog: () => void) => ReactNode,
  ): void {
    const key = String(nextKey++);
    const dialog = renderDialog(() =>
      setElements(elements => elements.filter(element => element.key !== key)),
    );
    setElements(elements => [
      ...elements,
      <Fragment key={key}>{dialog}</Fragment>,
    ]);
  }

  function requestChoice<Value>(
    request: ChoiceRequest<Value>,
  ): Promise<Value | undefined> {
    return new Promise(resolve =>
      addDialog(removeDialog => (
        <ChoiceDialog
          {...request}
          onClose={value => {
            removeDialog();
            resolve(value);
          }}
        />
      )),
    );
  }

  return {
    requestChoice,
    showDialog: addDialog,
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
          variant: isDestructive ? 'dangerFilled' : 'primary',
        },
        { value: false, label: cancelLabel, variant: 'neutral' },
      ];
      return (await requestChoice({ ...text, choices })) ?? false;
    },
    async showMessage(text) {
      await requestChoice({ ...text, choices: [{ value: true, label: 'OK' }] });
    },
    showPrompt(props) {
      addDialog(removeDialog => (
        <PromptDialog
          {...props}
          onClose={() => {
            removeDialog();
            props.onClose?.();
          }}
        />
      ));
    },
  };
}

const DialogContext = createContext<Dialogs | null>(null);

export function DialogProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [elements, setElements] = useState<ReactElement[]>([]);
  const dialogs = useMemo(() => createDialogs(setElements), []);
  return (
    <DialogContext value={dialogs}>
      <ModalStack>
        {children}
        {elements}
      </ModalStack>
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
