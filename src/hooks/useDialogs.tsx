import { useMemo } from 'react';
import {
  type ChoiceRequest,
  ChoiceSheet,
} from '../components/dialogs/ChoiceSheet';
import {
  type ConfirmRequest,
  ConfirmSheet,
} from '../components/dialogs/ConfirmSheet';
import {
  type MultiChoiceRequest,
  MultiChoiceSheet,
} from '../components/dialogs/MultiChoiceSheet';
import type { DateTimePickerProps } from '../services/views';
import { useCore } from './useCore';
import { useOverlay } from './useOverlay';

/** Returns the standard dialogs. A dismissed one resolves to `undefined`. */
export function useDialogs() {
  const showOverlay = useOverlay();
  const { DateTimePicker } = useCore().services.views;

  return useMemo(() => {
    const showPicker = (
      props: Omit<DateTimePickerProps, 'onConfirm' | 'onCancel'>,
    ) =>
      showOverlay<string>(close => (
        <DateTimePicker {...props} onConfirm={close} onCancel={() => close()} />
      ));

    return {
      chooseOne: <Value,>(request: ChoiceRequest<Value>) =>
        showOverlay<Value>(close => (
          <ChoiceSheet {...request} onClose={close} />
        )),
      chooseMany: <Value,>(request: MultiChoiceRequest<Value>) =>
        showOverlay<Value[]>(close => (
          <MultiChoiceSheet {...request} onClose={close} />
        )),
      confirmAction: (request: ConfirmRequest) =>
        showOverlay<true>(close => (
          <ConfirmSheet {...request} onClose={close} />
        )),
      pickDate: (title: string, initialValue: string) =>
        showPicker({ mode: 'date', title, initialValue }),
      pickTime: (title: string, initialValue: string) =>
        showPicker({ mode: 'time', title, initialValue }),
    };
  }, [showOverlay, DateTimePicker]);
}
