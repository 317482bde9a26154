import type SystemPickerComponent from '@react-native-community/datetimepicker';
import { useCallback } from 'react';
import { PickerSheet } from '../../components/dialogs/PickerSheet';
import { usePalette } from '../../hooks/useTheme';
import {
  timeToLocalDate,
  toIsoDate,
  toLocalDate,
  toTimeOfDay,
} from '../../utils/dates';
import type { DateTimePickerProps } from '../views';

const CODEC_BY_MODE = {
  date: {
    decode: (value: string) => toLocalDate(value, '12:00'),
    encode: toIsoDate,
  },
  time: { decode: timeToLocalDate, encode: toTimeOfDay },
};

export function createPhoneDateTimePicker(
  SystemPicker: typeof SystemPickerComponent,
  platform: 'ios' | 'android',
) {
  /** On Android the library opens a system dialog with its own buttons. */
  function DialogPicker({
    mode,
    initialValue,
    onConfirm,
    onCancel,
  }: DateTimePickerProps) {
    const { decode, encode } = CODEC_BY_MODE[mode];
    // The library reopens the dialog whenever a callback's identity changes.
    const handleValueChange = useCallback(
      (_event: unknown, date: Date) => onConfirm(encode(date)),
      [encode, onConfirm],
    );
    return (
      <SystemPicker
        mode={mode}
        value={decode(initialValue)}
        onValueChange={handleValueChange}
        onDismiss={onCancel}
        onError={onCancel}
      />
    );
  }

  function InlinePicker(props: DateTimePickerProps) {
    const palette = usePalette();
    const { decode, encode } = CODEC_BY_MODE[props.mode];
    return (
      <PickerSheet
        {...props}
        renderPicker={(value, setValue) => (
          <SystemPicker
            mode={props.mode}
            display={props.mode === 'date' ? 'inline' : 'spinner'}
            accentColor={palette.heroStart}
            value={decode(value)}
            onValueChange={(_event, date) => setValue(encode(date))}
          />
        )}
      />
    );
  }

  return platform === 'android' ? DialogPicker : InlinePicker;
}
