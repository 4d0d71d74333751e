import { matchesQuery } from './text-match.utils';

describe('matchesQuery', () => {
  it.each(['zoe', 'MÜL', '  muller   zoë ', ''])('matches "Zoë Müller" with "%s"', (query) => {
    expect(matchesQuery('Zoë Müller', query)).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(matchesQuery('Zoë Müller', 'zoe weber')).toBe(false);
  });

  it('treats pattern characters as text', () => {
    expect(matchesQuery('Zoë Müller', '.*')).toBe(false);
  });
});
