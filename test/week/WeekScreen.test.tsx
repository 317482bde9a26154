import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestCore } from '../support/createTestCore';

// Keeps the list's batch timer from rendering outside act().
jest.useFakeTimers();

async function renderWeek() {
  const haptics = { playSuccess: jest.fn() };
  const links = { subscribeToDeepLinks: () => () => {} };
  const app = await createTestCore({ haptics, links });
  await app.addItem({ title: 'PE kit', dueDate: '2027-01-08' });
  await app.core.settings.updateSettings({ isOnboardingComplete: true });
  render(<App getCore={async () => app.core} />);
  await act(() => app.core.waitUntilIdle());
  const row = screen.getByRole('button', { name: /^PE kit/ });

  async function runAccessibilityAction(actionName) {
    await act(async () => {
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
      await app.core.waitUntilIdle();
    });
  }
  return { haptics, runAccessibilityAction };
}

test('the "complete" accessibility action completes the item', async () => {
  const { runAccessibilityAction } = await renderWeek();
  await runAccessibilityAction('complete');
  expect(screen.getByRole('checkbox', { name: 'PE kit' })).toBeChecked();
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
