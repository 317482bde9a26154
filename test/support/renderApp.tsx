import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { TabNavigator } from '../../src/navigation/TabNavigator';

/** Longer than any transition, and shorter than a toast. */
const SETTLE_MS = 500;

/** Returns the strings outside `Text`, which a phone cannot render. */
function findBareStrings(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(findBareStrings);
}

/** Renders the app on the test core `app`. Requires fake timers. */
export async function renderApp(app) {
  /** Runs `action`, then the renders, queries and transitions that follow. */
  async function runAndSettle(action = () => {}) {
    // Not awaited: a press that opens a sheet resolves only when it closes.
    await act(async () => {
      action();
    });
    await act(() => app.core.waitUntilIdle());
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
    expect(findBareStrings(screen.toJSON())).toEqual([]);
  }
  const getNavigation = () =>
    screen.UNSAFE_getByType(TabNavigator).props.navigation;

  render(<App getCore={async () => app.core} />);
  await runAndSettle();

  return {
    runAndSettle,
    getNavigation,
    openRoute: (name, params) =>
      runAndSettle(() => getNavigation().navigate(name, params)),
    pressButton: name =>
      runAndSettle(() => fireEvent.press(screen.getByRole('button', { name }))),
  };
}
