import { hasMapMoved } from './organisation-form.rules';

const AREA = { lat: 47.3769, lng: 8.5417, zoom: 15 };

it('ignores a change that rounding to pixels explains', () => {
  expect(hasMapMoved(AREA, { lat: 47.37691, lng: 8.54172, zoom: 15.02 })).toBe(false);
});

it.each([{ lng: 8.542 }, { zoom: 16 }])('detects the change %j', (change) => {
  expect(hasMapMoved(AREA, { ...AREA, ...change })).toBe(true);
});
