import { screen } from '@testing-library/react-native';
import { addSampleFamily } from '../../dev/samples/family';
import { addSampleItems } from '../../dev/samples/items';
import { createTestCore } from '../support/createTestCore';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

const LETTER = 'Please pay £12 for the zoo trip for Sam by Friday 8 January.';

/** Each route's name, a text that it must show, and the ids in its params. */
const STACK_ROUTES = [
  ['Tabs', 'Dinner money'],
  ['ItemDetail', 'Bring a coat', 'itemId'],
  ['ItemEditor', 'Term time only', 'itemId'],
  ['SeriesList', 'PE kit', 'childId'],
  ['Review', 'Save 1 item', 'shareId'],
  ['ImportDetail', /zoo trip$/, 'importId'],
  ['PasteText', 'Text of the letter'],
  ['ChildEditor', 'Delete Sam', 'childId'],
  ['AdultEditor', 'Delete Alex', 'adultId'],
  ['School', 'Half term', 'schoolId'],
  ['SchoolEditor', 'Rename school', 'schoolId'],
  ['HolidayEditor', 'Mon 15 Feb', 'schoolId', 'holidayId'],
  ['YearGroups', 'Move up to Year 5'],
  ['Paywall', 'One-off unlock'],
  ['Terms', 'Using Coatpeg'],
  ['Privacy', 'No account and no tracking'],
].map(([name, expectedText, ...paramNames]) => ({
  name,
  expectedText,
  paramNames,
}));

const TAB_ROUTES = [
  ['Week', 'Pay for revision guide'],
  ['Inbox', 'No letters yet'],
  ['Family', 'Thornbury High'],
  ['Settings', 'Sunday reminder'],
];

async function renderSampleApp() {
  const reader = { isModelAvailable: async () => false };
  const app = await createTestCore({ reader, isPurchased: false });
  const people = await addSampleFamily(app.core);
  const { id: childId, schoolId } = people.sam;
  await addSampleItems(app.core, people);
  await app.core.family.addHoliday({
    schoolId,
    name: 'Half term',
    startDate: '2027-02-15',
    endDate: '2027-02-19',
  });
  const itemId = app.getState().series[0].nextItemId;
  await app.core.items.updateItem(itemId, {
    changes: { notes: 'Bring a coat' },
    scope: 'occurrence',
  });
  const view = await renderApp(app);

  async function shareLetter() {
    await view.runAndSettle(() => app.core.imports.importText(LETTER));
    await view.runAndSettle();
    return app.getState().imports.waitingShares[0].id;
  }
  const paramFactories = {
    itemId: () => itemId,
    childId: () => childId,
    adultId: () => people.alex.id,
    schoolId: () => schoolId,
    holidayId: () => app.getState().holidays[0].id,
    shareId: shareLetter,
    async importId() {
      const shareId = await shareLetter();
      await view.pressButton('Save 1 item');
      return shareId;
    },
  };
  return { ...view, paramFactories };
}

test.each(STACK_ROUTES)(
  'the $name route renders its data',
  async ({ name, expectedText, paramNames }) => {
    const { openRoute, paramFactories } = await renderSampleApp();
    const params = {};
    for (const paramName of paramNames) {
      params[paramName] = await paramFactories[paramName]();
    }
    await openRoute(name, params);
    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  },
);

test.each(TAB_ROUTES)(
  'the %s tab renders its data',
  async (name, expectedText) => {
    const { openRoute } = await renderSampleApp();
    await openRoute('Tabs', { screen: name });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a fresh install renders the Onboarding route', async () => {
  await renderApp(await createTestCore());
  expect(screen.getByText('Share a letter in')).toBeOnTheScreen();
});

test('STACK_ROUTES lists every route of the navigator', async () => {
  const { getNavigation } = await renderSampleApp();
  expect(new Set(STACK_ROUTES.map(route => route.name))).toEqual(
    new Set(getNavigation().getState().routeNames),
  );
});
