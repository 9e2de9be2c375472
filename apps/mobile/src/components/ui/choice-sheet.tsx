import { useState, type ReactNode } from 'react';
import { ChoiceList } from './choice-list';
import type { ChoiceProps } from './option';
import { Row } from './row';
import { Sheet } from './sheet';

interface ChoiceSheetProps<Value> extends ChoiceProps<Value> {
  /** The control that opens the sheet. */
  renderOpener(chosenLabel: string, open: () => void): ReactNode;
}

export function ChoiceSheet<Value>({
  renderOpener,
  onChange,
  ...choice
}: ChoiceSheetProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);

  return (
    <>
      {renderOpener(chosen?.label ?? choice.label, () => setIsOpen(true))}
      {isOpen && (
        <Sheet title={choice.label} onClose={() => setIsOpen(false)}>
          <ChoiceList
            {...choice}
            onChange={(value) => {
              setIsOpen(false);
              onChange(value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

/** A list row that shows the chosen option and opens the others. */
export function ChoiceRow<Value>(choice: ChoiceProps<Value>): ReactNode {
  return (
    <ChoiceSheet
      {...choice}
      renderOpener={(chosenLabel, open) => (
        <Row title={choice.label} value={chosenLabel} onPress={open} />
      )}
    />
  );
}
