import SystemPicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { addSampleFamily } from '../../dev/samples/family';
import { createPhoneDateTimePicker } from '../../src/services/phone/dateTimePicker';
import { createTestCore } from '../support/createTestCore';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

const PICKED_DATE = new Date(2027, 2, 28, 23, 45);

describe('on Android', () => {
  function renderDialog(mode = 'date', initialValue = '2027-01-07') {
    const FakePicker = jest.fn(() => null);
    const Picker = createPhoneDateTimePicker(FakePicker, 'android');
    const props = {
      mode,
      initialValue,
      onConfirm: jest.fn(),
      onCancel: jest.fn(),
    };
    render(<Picker {...props} />);
    return {
      ...props,
      getLibraryProps: () => FakePicker.mock.lastCall[0],
      rerenderDialog: () => screen.rerender(<Picker {...props} />),
    };
  }

  test('a date opens at local noon, clear of any clock change', () => {
    const { getLibraryProps } = renderDialog('date', '2027-03-28');
    expect(getLibraryProps().value).toEqual(new Date(2027, 2, 28, 12));
  });

  test('a time opens at that local hour and minute', () => {
    const { value } = renderDialog('time', '07:05').getLibraryProps();
    expect([value.getHours(), value.getMinutes()]).toEqual([7, 5]);
  });

  test.each([
    ['date', '2027-01-07', '2027-03-28'],
    ['time', '09:00', '23:45'],
  ])(
    'a picked %s is confirmed in local time',
    (mode, initialValue, expected) => {
      const { getLibraryProps, onConfirm } = renderDialog(mode, initialValue);
      getLibraryProps().onValueChange({}, PICKED_DATE);
      expect(onConfirm).toHaveBeenCalledWith(expected);
    },
  );

  test.each(['onDismiss', 'onError'])('%s cancels', callbackName => {
    const { getLibraryProps, onCancel } = renderDialog();
    getLibraryProps()[callbackName]();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('a re-render passes equal props, so the dialog does not reopen', () => {
    const { getLibraryProps, rerenderDialog } = renderDialog();
    const initialProps = getLibraryProps();
    rerenderDialog();
    expect(getLibraryProps()).toEqual(initialProps);
  });
});

describe('on iOS', () => {
  /** Opens an editor field, and emits the native view's change event. */
  async function pickFieldValue(fieldName) {
    const DateTimePicker = createPhoneDateTimePicker(SystemPicker, 'ios');
    const app = await createTestCore({ views: { DateTimePicker } });
    await addSampleFamily(app.core);
    const { pressButton } = await renderApp(app);
    await pressButton('Add an item');
    await pressButton(fieldName);
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp: PICKED_DATE.getTime() },
    });
    return { pressButton };
  }

  test.each([
    [/^Due date,/, 'Sun 28 Mar'],
    [/^Time,/, '23:45'],
  ])(
    'Done gives the field %s the picked value',
    async (fieldName, expectedText) => {
      const { pressButton } = await pickFieldValue(fieldName);
      await pressButton('Done');
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('closing the sheet discards the picked value', async () => {
    const { pressButton } = await pickFieldValue(/^Due date,/);
    await pressButton('Close');
    expect(screen.getByText('Thu 7 Jan')).toBeOnTheScreen();
  });
});
