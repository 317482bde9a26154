import { PickerSheet } from '../../src/components/dialogs/PickerSheet';
import type { DateTimePickerProps } from '../../src/services/views';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  return (
    <PickerSheet
      {...props}
      renderPicker={(value, setValue) => (
        <input
          className="picker"
          type={props.mode}
          max={props.mode === 'date' ? '9999-12-31' : undefined}
          aria-label={props.title}
          value={value}
          onChange={event => setValue(event.target.value)}
        />
      )}
    />
  );
}
