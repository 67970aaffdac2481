import {useState, type ReactNode} from 'react';
import {Button, type ButtonProps} from './Button';
import {Dialog} from './Dialog';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  question: string;
  explanation: string;
  dismissLabel?: string;
  /** The dialog's buttons. Each one also closes it. */
  choices: ButtonProps[];
  /** Shown in the dialog, below the explanation. */
  children?: ReactNode;
}

/** A button that asks a question before anything happens. */
export function ConfirmButton({
  question,
  explanation,
  dismissLabel,
  choices,
  children,
  ...buttonProps
}: ConfirmButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={question}
          message={explanation}
          dismissLabel={dismissLabel}
          onDismiss={() => setIsOpen(false)}>
          {children}
          {choices.map(choice => (
            <Button
              key={choice.label}
              {...choice}
              onPress={() => {
                setIsOpen(false);
                choice.onPress();
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
