import { Icon } from '../common/Icon';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { BottomSheet, type SheetText } from './BottomSheet';

export interface ChoiceOption<Value>
  extends Pick<
    ListRowProps,
    'title' | 'subtitle' | 'icon' | 'leading' | 'colour'
  > {
  value: Value;
}

export interface ChoiceRequest<Value> extends SheetText {
  options: readonly ChoiceOption<Value>[];
  /** When given, the options are radio buttons; otherwise they are actions. */
  selectedValue?: Value;
}

interface ChoiceSheetProps<Value> extends ChoiceRequest<Value> {
  onClose(value?: Value): void;
}

export function ChoiceSheet<Value>({
  options,
  selectedValue,
  onClose,
  ...text
}: ChoiceSheetProps<Value>) {
  const hasSelection = selectedValue !== undefined;
  return (
    <BottomSheet {...text} onClose={onClose}>
      {options.map(({ value, ...rowProps }, index) => (
        <ListRow
          key={index}
          {...rowProps}
          role={hasSelection ? 'radio' : 'button'}
          aria-checked={hasSelection ? value === selectedValue : undefined}
          trailing={
            value === selectedValue && (
              <Icon name="checkmark" colour="primary" />
            )
          }
          onPress={() => onClose(value)}
        />
      ))}
    </BottomSheet>
  );
}
