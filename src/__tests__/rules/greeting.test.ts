import { getGreeting } from '../../rules/greeting';

it.each([
  ['03:59', 'Good evening'],
  ['04:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('greets at %s with "%s"', (time, expected) => {
  expect(getGreeting(new Date(`2027-03-10T${time}`))).toBe(expected);
});
