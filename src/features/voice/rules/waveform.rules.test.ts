import { convertDecibelsToLevel, createWaveform, resampleLevels } from './waveform.rules';

it.each([
  [-160, 0],
  [-27.5, 25],
  [3, 100],
])('converts %d dBFS to level %i', (levelDb, expected) => {
  expect(convertDecibelsToLevel(levelDb)).toBe(expected);
});

it('averages levels when there are more than bars', () => {
  expect(resampleLevels([10, 30, 50, 90], 2)).toEqual([20, 70]);
});

it('repeats levels when there are fewer than bars', () => {
  expect(resampleLevels([10, 90], 4)).toEqual([10, 10, 90, 90]);
});

it('gives a note without a waveform flat bars', () => {
  expect(resampleLevels([], 3)).toEqual([0, 0, 0]);
});

it('scales the loudest part of speech to full height', () => {
  expect(createWaveform([0, 40])).toEqual([...Array(32).fill(0), ...Array(32).fill(100)]);
});

it('does not scale up background noise', () => {
  expect(Math.max(...createWaveform([2, 3, 2]))).toBeLessThan(5);
});
