import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { addSampleFamily } from '../../dev/samples/family';
import { createTestCore } from '../support/createTestCore';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();
afterEach(() => jest.clearAllMocks());

const LETTER = 'Sam should return the consent form by Friday 8 January.';
const REVIEW_TITLE = 'Check what we found';

async function renderTab(tabName, services = {}) {
  const reader = { isModelAvailable: async () => false };
  const app = await createTestCore({ reader, ...services });
  await addSampleFamily(app.core);
  await app.addItem({ title: 'PE kit', dueDate: '2027-01-08' });
  const view = await renderApp(app);
  await view.openRoute('Tabs', { screen: tabName });

  async function shareLetter() {
    await view.runAndSettle(() => app.core.imports.importText(LETTER));
    await view.runAndSettle();
  }
  return { ...view, shareLetter };
}

describe('an open sheet', () => {
  test('takes screen-reader focus', async () => {
    const screenReader = { focusView: jest.fn() };
    const { pressButton } = await renderTab('Inbox', { screenReader });
    await pressButton('Import');
    expect(screenReader.focusView).toHaveBeenCalledTimes(1);
  });

  test('hides the screen below it from screen readers', async () => {
    const { pressButton } = await renderTab('Inbox');
    await pressButton('Import');
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  test('is unmounted after its exit transition', async () => {
    const { pressButton } = await renderTab('Inbox');
    await pressButton('Import');
    await pressButton('Close');
    expect(
      screen.queryByText('Take a photo', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('closes on the Android back action', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { pressButton, runAndSettle } = await renderTab('Inbox');
    await pressButton('Import');

    const [, latestListener] = addListener.mock.lastCall;
    await runAndSettle(latestListener);
    platform.restore();

    expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  });

  test('delays an incoming share until it closes', async () => {
    const view = await renderTab('Inbox');
    const getRouteName = () =>
      view.getNavigation().getState().routes.at(-1).name;
    await view.pressButton('Import');
    await view.shareLetter();
    expect(getRouteName()).toBe('Tabs');

    await view.pressButton('Close');
    expect(getRouteName()).toBe('Review');
  });
});

test('a new screen hides the previous toast', async () => {
  const { runAndSettle, shareLetter } = await renderTab('Week');
  await runAndSettle(() => fireEvent.press(screen.getByRole('checkbox')));
  expect(screen.getByText('Undo')).toBeOnTheScreen();

  await shareLetter();
  expect(screen.getByText(REVIEW_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a press on the text of a switch row toggles its switch', async () => {
  const { runAndSettle } = await renderTab('Settings');
  await runAndSettle(() =>
    fireEvent.press(screen.getByText('Sunday reminder')),
  );
  expect(screen.getByRole('switch', { name: 'Sunday reminder' })).toBeChecked();
});

test('a field error is announced with its label', async () => {
  const { pressButton } = await renderTab('Family');
  await pressButton('Add an adult');
  await pressButton('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Name: Please fill this in.',
  );
});

test('the app recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  function DateTimePicker() {
    throw new Error('Simulated render error');
  }
  const { pressButton } = await renderTab('Week', {
    views: { DateTimePicker },
  });
  await pressButton('Add an item');
  await pressButton(/^Due date/);
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');
  expect(screen.getByText('PE kit')).toBeOnTheScreen();
});
