import { formatDuration } from './format-duration';

it.each([
  [0, '0:00'],
  [4900, '0:05'],
  [59_600, '1:00'],
  [600_000, '10:00'],
  [3_723_000, '1:02:03'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
