import { hasMapMoved } from './organisation-form.rules';

const AREA = { lat: 47.3769, lng: 8.5417, zoom: 15 };

it('takes rounding to pixels for no move', () => {
  expect(hasMapMoved(AREA, { lat: 47.37691, lng: 8.54172, zoom: 15.02 })).toBe(false);
});

it.each([{ lng: 8.542 }, { zoom: 16 }])('takes %j for a move', (change) => {
  expect(hasMapMoved(AREA, { ...AREA, ...change })).toBe(true);
});
