import { listDepartureDays } from './departureTimes';

function listAvailableHours(now) {
  return listDepartureDays(now.getTime())
    .flatMap((day) => day.hours)
    .filter((hour) => hour.isAvailable)
    .map((hour) => new Date(hour.timeMs));
}

it('starts at the next full hour', () => {
  expect(listAvailableHours(new Date('2027-01-08T09:41'))[0]).toEqual(new Date('2027-01-08T10:00'));
});

it('ends at the last full hour within 7 days', () => {
  const hours = listAvailableHours(new Date('2027-01-08T09:41'));

  expect(hours.at(-1)).toEqual(new Date('2027-01-15T09:00'));
});

it('omits today when it has no full hour left', () => {
  const [firstDay] = listDepartureDays(new Date('2027-01-08T23:10').getTime());

  expect(new Date(firstDay.startMs)).toEqual(new Date('2027-01-09T00:00'));
});
