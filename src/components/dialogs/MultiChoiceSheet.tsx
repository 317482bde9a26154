import { useState } from 'react';
import { Button } from '../common/Button';
import { CheckMark } from '../common/Checkbox';
import { ListRow } from '../common/ListRow';
import { BottomSheet, type SheetText } from './BottomSheet';
import type { ChoiceOption } from './ChoiceSheet';

export interface MultiChoiceRequest<Value> extends SheetText {
  options: readonly ChoiceOption<Value>[];
  initialValues: readonly Value[];
  confirmLabel: string;
}

interface MultiChoiceSheetProps<Value> extends MultiChoiceRequest<Value> {
  /** Receives at least one value, in the order of `options`. */
  onClose(values?: Value[]): void;
}

export function MultiChoiceSheet<Value>({
  options,
  initialValues,
  confirmLabel,
  onClose,
  ...text
}: MultiChoiceSheetProps<Value>) {
  const [selectedValues, setSelectedValues] = useState([...initialValues]);

  function toggleValue(toggledValue: Value) {
    setSelectedValues(current =>
      options
        .map(option => option.value)
        .filter(value =>
          value === toggledValue
            ? !current.includes(value)
            : current.includes(value),
        ),
    );
  }

  return (
    <BottomSheet
      {...text}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          isDisabled={selectedValues.length === 0}
          onPress={() => onClose(selectedValues)}
        />
      }
    >
      {options.map(({ value, ...rowProps }, index) => (
        <ListRow
          key={index}
          {...rowProps}
          role="checkbox"
          aria-checked={selectedValues.includes(value)}
          trailing={
            <CheckMark
              shape="square"
              isChecked={selectedValues.includes(value)}
            />
          }
          onPress={() => toggleValue(value)}
        />
      ))}
    </BottomSheet>
  );
}
