import { parseCoordinates } from './coordinate-input.rules';

it.each([
  '40.7, -74.01',
  ' 40.7 −74.01 ',
  '40,7; -74,01',
  '40.7° N, 74.01° w',
  '(40.7,-74.01)',
  '٤٠٫٧، -٧٤٫٠١',
  '40.7，-74.01',
])('reads "%s"', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 40.7, lng: -74.01 });
});

it.each(['', 'Zurich', '47.37', '91, 8', '47, 181'])('rejects "%s"', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
