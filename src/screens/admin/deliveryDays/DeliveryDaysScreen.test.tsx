import { screen } from '@testing-library/react-native';
import { openDeliveryDays } from '../../../../test/openDeliveryDays';
import { enterText, pressControl } from '../../../../test/renderApp';

const PATTERN_ROUTE = 'PUT /delivery-schedule/pattern';
const OPEN_ROUTE = 'POST /delivery-schedule/dates/:date/open';

async function pickTime(time: string) {
  await pressControl(/^At: /);
  await enterText('Time', time);
}

describe('the weekly pattern', () => {
  async function openPatternForm(keptDates: string[] = []) {
    const api = await openDeliveryDays();
    api.setHandler(PATTERN_ROUTE, () => ({ keptDates }));
    await pressControl('Change days and cut-offs');
    return api;
  }

  it('applies one cut-off to every chosen weekday', async () => {
    const api = await openPatternForm();
    await pressControl('Friday');
    await pickTime('17:30');

    await pressControl('Save delivery days');

    expect(api.getRequests(PATTERN_ROUTE)[0].body.weekdays).toEqual(
      [2, 3, 5].map(weekday => ({
        weekday,
        cutoffTime: '17:30',
        cutoffDaysBefore: 1,
      })),
    );
  });

  it('saves a different cut-off for one weekday', async () => {
    const api = await openPatternForm();
    await pressControl('The same every day');
    await pressControl(/^Tuesday closes/);
    await pressControl('3 days before');

    await pressControl('Save delivery days');

    expect(api.getRequests(PATTERN_ROUTE)[0].body.weekdays).toMatchObject([
      { weekday: 2, cutoffDaysBefore: 3 },
      { weekday: 3, cutoffDaysBefore: 1 },
    ]);
  });

  it('names the dates that stay open for their orders', async () => {
    await openPatternForm(['2027-01-12']);
    await pressControl('Tuesday');

    await pressControl('Save delivery days');

    expect(screen.getByText(/already orders for Tue 12 Jan/)).toBeOnTheScreen();
  });
});

describe('one date', () => {
  it('saves a changed cut-off', async () => {
    const api = await openDeliveryDays();
    api.setHandler(OPEN_ROUTE, () => undefined);
    await pressControl('Tuesday 12 January, Delivery day');
    await pickTime('23:15');

    await pressControl('Save cut-off');

    expect(api.getRequests(OPEN_ROUTE)[0]).toMatchObject({
      params: { date: '2027-01-12' },
      body: { cutoffTime: '23:15', cutoffDaysBefore: 1 },
    });
  });

  it('warns about a cut-off in the past', async () => {
    await openDeliveryDays();
    await pressControl(/^Tuesday 12 January/);

    await pickTime('20:00');

    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  });

  it('opens a date outside the pattern with the default cut-off', async () => {
    const api = await openDeliveryDays();
    api.setHandler(OPEN_ROUTE, () => undefined);
    await pressControl('Sunday 17 January');

    await pressControl('Open this date');

    expect(api.getRequests(OPEN_ROUTE)[0]).toMatchObject({
      params: { date: '2027-01-17' },
      body: { cutoffTime: '22:00', cutoffDaysBefore: 1 },
    });
  });

  it('lists a closed date under Changed dates', async () => {
    await openDeliveryDays({ open: false, isOverride: true });

    expect(
      screen.getByLabelText('Tomorrow, Tue 12 Jan, Closed'),
    ).toBeOnTheScreen();
  });
});
