import { normaliseDigits } from './digits.utils';

it.each(['arab', 'arabext', 'deva', 'beng', 'tamldec', 'thai', 'fullwide'])(
  'converts the digits of the numbering system %s',
  (numberingSystem) => {
    const digits = (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false });

    expect(normaliseDigits(`ext. ${digits}`)).toBe('ext. 1234567890');
  },
);
