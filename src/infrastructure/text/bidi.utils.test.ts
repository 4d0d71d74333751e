import { joinDetails } from './bidi.utils';

describe('joinDetails', () => {
  it('omits empty parts', () => {
    expect(joinDetails(['Partner', null, '', false, 'Tax'])).toBe('Partner · Tax');
  });

  it('isolates each part of a line that has right-to-left text', () => {
    expect(joinDetails(['PDF', '2 ميغابايت'])).toBe('\u200f\u2068PDF\u2069 · \u20682 ميغابايت\u2069');
  });
});
