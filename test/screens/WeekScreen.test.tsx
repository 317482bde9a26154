import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createTestCore } from '../support/createTestCore';
import { renderApp } from '../support/renderApp';
import { isWriteStatement } from '../support/testDatabase';

jest.useFakeTimers();

async function renderWeek() {
  const haptics = { playSuccess: jest.fn() };
  const app = await createTestCore({ haptics });
  await app.addItem({ title: 'PE kit', dueDate: '2027-01-08' });
  await app.core.settings.updateSettings({ isOnboardingComplete: true });
  const { runAndSettle } = await renderApp(app);
  const row = screen.getByRole('button', { name: /^PE kit/ });

  const runAccessibilityAction = actionName =>
    runAndSettle(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }),
    );
  const setTime = time => runAndSettle(() => app.setTime(time));
  return { app, haptics, runAccessibilityAction, setTime };
}

test('the "complete" accessibility action completes the item', async () => {
  const { runAccessibilityAction } = await renderWeek();
  await runAccessibilityAction('complete');
  expect(screen.getByRole('checkbox', { name: 'PE kit' })).toBeChecked();
});

test('the checkbox is checked before the command settles', async () => {
  const { app } = await renderWeek();
  app.core.items.setItemsDone = () => new Promise(() => {});
  fireEvent.press(screen.getByRole('checkbox', { name: 'PE kit' }));
  expect(screen.getByRole('checkbox', { name: 'PE kit' })).toBeChecked();
});

test('the checkbox is cleared again when the write fails', async () => {
  const { app, runAccessibilityAction } = await renderWeek();
  app.database.failStatements(isWriteStatement);
  await runAccessibilityAction('complete');
  expect(screen.getByRole('checkbox', { name: 'PE kit' })).not.toBeChecked();
});

test('completing an item plays one haptic', async () => {
  const { haptics, runAccessibilityAction } = await renderWeek();
  await runAccessibilityAction('complete');
  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test.each([
  ['reschedule', 'Choose a day'],
  ['longpress', 'Send to adult'],
])(
  'the "%s" accessibility action opens its sheet',
  async (actionName, expectedButton) => {
    const { runAccessibilityAction } = await renderWeek();
    await runAccessibilityAction(actionName);
    expect(
      screen.getByRole('button', { name: expectedButton }),
    ).toBeOnTheScreen();
  },
);

test('a past date counts its overdue items instead of saying nothing is due', async () => {
  const { setTime } = await renderWeek();
  await setTime('2027-01-09T08:00');
  expect(screen.getByText('1 overdue')).toBeOnTheScreen();
});

test('the list returns to the top on a new day', async () => {
  const { setTime } = await renderWeek();
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await setTime('2027-01-09T08:00');
  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});
