import { createPhoneCalendar } from '../../src/services/phone/calendar';
import { createFakeCalendarLibrary } from '../fakes/calendarLibrary';
import { describeEachTimeZone } from '../support/timeZones';

const TOKEN = 'a1b2c3d4e5f6';
const SPORTS_DAY = {
  title: 'Sam: Sports day',
  notes: `Reference ${TOKEN}`,
  startDate: '2027-06-25',
  endDate: '2027-06-25',
  startTime: null,
};

/** Local midnight on 25 June 2027, and 08:30 on that date. */
const EXPECTED_INSTANTS = {
  'Europe/London': ['2027-06-24T23:00:00.000Z', '2027-06-25T07:30:00.000Z'],
  'America/Los_Angeles': [
    '2027-06-25T07:00:00.000Z',
    '2027-06-25T15:30:00.000Z',
  ],
  'Pacific/Auckland': ['2027-06-24T12:00:00.000Z', '2027-06-24T20:30:00.000Z'],
};

const CLOCK_CHANGE_DATES = {
  'Europe/London': ['2027-03-28', '2027-10-31'],
  'America/Los_Angeles': ['2027-03-14', '2027-11-07'],
  'Pacific/Auckland': ['2027-04-04', '2027-09-26'],
};

function setUp(platform) {
  const { library, state } = createFakeCalendarLibrary(platform);
  const calendar = createPhoneCalendar(library, platform);
  const saveEvent = async (overrides = {}) =>
    state.events.get(
      await calendar.createEvent('3', { ...SPORTS_DAY, ...overrides }),
    );
  const findEventId = eventId =>
    calendar.findEventId({ token: TOKEN, eventId, startDate: '2027-06-25' });
  return { calendar, library, state, saveEvent, findEventId };
}

describeEachTimeZone(timeZone => {
  const [localMidnight, localHalfPastEight] = EXPECTED_INSTANTS[timeZone];

  test('Android gets an all-day event in UTC with an exclusive end', async () => {
    expect(await setUp('android').saveEvent()).toMatchObject({
      allDay: true,
      startDate: '2027-06-25T00:00:00.000Z',
      endDate: '2027-06-26T00:00:00.000Z',
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    });
  });

  test('Android gets a multi-day event that ends after its last day', async () => {
    const event = await setUp('android').saveEvent({ endDate: '2027-06-30' });

    expect(event.endDate).toBe('2027-07-01T00:00:00.000Z');
  });

  test('iOS gets an all-day event at local midnight', async () => {
    const event = await setUp('ios').saveEvent();

    expect(event).toMatchObject({ allDay: true, startDate: localMidnight });
    expect(event).not.toHaveProperty('timeZone');
  });

  test.each(CLOCK_CHANGE_DATES[timeZone])(
    'iOS gets an end inside the last day when the clocks change on %s',
    async date => {
      const event = await setUp('ios').saveEvent({
        startDate: date,
        endDate: date,
      });

      expect(new Date(event.endDate)).toEqual(new Date(`${date}T23:59`));
    },
  );

  describe.each(['ios', 'android'])('on %s', platform => {
    test('a timed event starts at the local time and lasts an hour', async () => {
      const event = await setUp(platform).saveEvent({ startTime: '08:30' });

      expect(event).toMatchObject({
        allDay: false,
        startDate: localHalfPastEight,
      });
      expect(new Date(event.endDate)).toEqual(new Date('2027-06-25T09:30'));
    });

    test.each([null, '00:00', '23:59'])(
      'finds an event with start time %s by its token alone',
      async startTime => {
        const { saveEvent, findEventId } = setUp(platform);
        const event = await saveEvent({ startTime });

        expect(await findEventId(null)).toBe(event.id);
      },
    );
  });
});

describe.each(['ios', 'android'])('on %s', platform => {
  test('lists only writable calendars, with the primary first', async () => {
    const calendars = await setUp(platform).calendar.listWritableCalendars();

    expect(calendars.map(({ title }) => title)).toEqual(['Home', 'Work']);
  });

  test('writes to the chosen calendar', async () => {
    expect((await setUp(platform).saveEvent()).calendarId).toBe('3');
  });

  test('updates an event in place', async () => {
    const { calendar, state, saveEvent } = setUp(platform);
    const { id } = await saveEvent();

    await calendar.updateEvent(id, { ...SPORTS_DAY, title: 'Sam: Fun run' });

    expect([...state.events.values()]).toMatchObject([
      { id, title: 'Sam: Fun run', calendarId: '3' },
    ]);
  });

  // The library reports iOS's add-only access as "undetermined".
  test.each(['denied', 'restricted', 'undetermined'])(
    'treats the status "%s" as no permission',
    async status => {
      const { calendar, state } = setUp(platform);
      state.status = status;

      expect(await calendar.hasPermission()).toBe(false);
      expect(await calendar.requestPermission()).toBe(false);
    },
  );

  test('treats a rejected permission request as a refusal', async () => {
    const { calendar, library } = setUp(platform);
    jest.spyOn(library, 'requestPermissions').mockRejectedValue(new Error());

    expect(await calendar.requestPermission()).toBe(false);
  });

  test('finds by id an event that the user moved', async () => {
    const { saveEvent, findEventId } = setUp(platform);
    const { id } = await saveEvent({
      startDate: '2027-09-01',
      endDate: '2027-09-01',
    });

    expect(await findEventId(id)).toBe(id);
  });

  test('finds an event whose id changed in a sync', async () => {
    const { saveEvent, findEventId } = setUp(platform);
    const { id } = await saveEvent();

    expect(await findEventId('999')).toBe(id);
  });

  test("does not claim another app's event that has the stored id", async () => {
    const { saveEvent, findEventId } = setUp(platform);
    const { id } = await saveEvent({ notes: 'Dentist' });

    expect(await findEventId(id)).toBeNull();
  });

  test('rejects a look-up without permission', async () => {
    const { state, saveEvent, findEventId } = setUp(platform);
    const { id } = await saveEvent();
    state.status = 'denied';

    await expect(findEventId(id)).rejects.toThrow('unauthorized');
  });

  test('rejects when the library does not delete the event', async () => {
    await expect(setUp(platform).calendar.deleteEvent('7')).rejects.toThrow(
      'removeEvent returned false',
    );
  });
});
