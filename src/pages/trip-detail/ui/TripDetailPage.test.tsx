import { act, screen } from '@testing-library/react-native';

import { tripCollection } from '@/entities/trip';

import { createDemoWaypoints, createTrip } from '../../../../test/factories/demoTrip';
import { pressButton } from '../../../../test/support/renderApp';
import {
  getHeading,
  renderSavedTripDetail,
  renderTripDetail,
  submitTripName,
} from '../../../../test/support/tripDetail';

describe('overview', () => {
  it('includes the dwell in the total time', async () => {
    await renderTripDetail({ autoCharge: true });

    expect(screen.getByLabelText('Total time: 3 h 08')).toBeOnTheScreen();
  });

  it('warns of a reserve breach', async () => {
    await renderTripDetail();

    expect(screen.getByText('Arrives at 9.9 %, reserve 15 %')).toBeOnTheScreen();
  });

  it('shows both statements of the disclaimer', async () => {
    await renderTripDetail();

    expect(screen.getByText(/^Estimates are indicative/)).toHaveTextContent(
      /Check range, road access and charging options before leaving/
    );
  });

  it('shows the age of the results', async () => {
    jest.setSystemTime(new Date(2027, 4, 10, 9));

    await renderTripDetail({ plannedAt: new Date(2027, 4, 9, 11, 30).toISOString() });

    expect(screen.getByText(/^Planned yesterday at 11:30/)).toBeOnTheScreen();
  });

  it('shows the offline banner', async () => {
    await renderTripDetail({}, { isOnline: false });

    expect(screen.getByText('Offline — planning needs a connection')).toBeOnTheScreen();
  });
});

describe('a saved trip', () => {
  it('takes a new name', async () => {
    await renderSavedTripDetail();

    await pressButton('Rename trip');
    await submitTripName(' Sunday ride ');

    expect(getHeading('Sunday ride')).toBeOnTheScreen();
  });

  it('returns to the Trips tab after its deletion', async () => {
    await renderSavedTripDetail();

    await pressButton('Delete trip');
    await pressButton('Delete');

    expect(await screen.findByText('No saved trips yet')).toBeOnTheScreen();
  });

  it('returns to Planner with the new stops when a synced edit arrives', async () => {
    await renderSavedTripDetail();
    const record = createTrip({ waypoints: createDemoWaypoints(['Verona', 'Garda']) });

    await act(() => tripCollection.putEntries([{ record, syncStatus: 'synced' }]));

    expect(await screen.findByRole('button', { name: 'Stop 1: Garda' })).toBeOnTheScreen();
  });
});

describe('Export route', () => {
  it('shares a GPX file named after the trip while offline', async () => {
    const { shareFile, setOnline } = await renderSavedTripDetail({ name: 'Bar <Sole> & 湖' });
    await setOnline(false);

    await pressButton('Export route');

    expect(shareFile).toHaveBeenCalledWith({
      name: 'Bar-Sole-湖.gpx',
      content: expect.stringContaining('<name>Bar &lt;Sole&gt; &amp; 湖</name>'),
      mimeType: 'application/gpx+xml',
      uti: 'com.topografix.gpx',
    });
  });

  it('ignores a second press while the share sheet is open', async () => {
    const { shareFile } = await renderTripDetail();
    shareFile.mockReturnValue(new Promise(() => undefined));

    await pressButton('Export route');
    await pressButton('Export route');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it('shows a failure', async () => {
    const { shareFile } = await renderTripDetail();
    shareFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export route');

    expect(await screen.findByText('Couldn’t export the route. Try again.')).toBeOnTheScreen();
  });
});
