import { getInitials } from './avatar.utils';

describe('getInitials', () => {
  it.each([
    ['Elena Rossi', 'ER'],
    ['  anna-maria  van der Berg ', 'AB'],
    ['Treasury', 'T'],
    ['Risk & (Compliance)', 'RC'],
    ['田中 芽衣', '田芽'],
    ['🎉', '🎉'],
    ['', ''],
  ])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
