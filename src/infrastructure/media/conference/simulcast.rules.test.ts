import { getVideoLayer } from './simulcast.rules';

it.each([
  ['one of 16 tiles on a phone', 119, 100, 'low'],
  ['one of 16 tiles on a desktop', 330, 160, 'low'],
  ['one of 4 tiles on a phone', 183, 320, 'medium'],
  ['one of 4 tiles on a desktop', 668, 320, 'medium'],
  ['the only tile on a phone', 374, 650, 'high'],
])('chooses the layer for %s', (_description, width, height, expectedLayer) => {
  expect(getVideoLayer(width, height)).toBe(expectedLayer);
});
