import { describe, expect, it } from 'vitest';
import { SAMPLE_SCRIPTS } from '../../dev/sample-conversations.js';
import { getTimedSteps } from '../../dev/sample-conversations/script-time.js';

describe('sample conversations', () => {
  it.each(['2027-01-05T00:00', '2027-01-08T09:20', '2027-01-10T15:00', '2027-01-11T23:59'])(
    'seeded at %s ascend in time and end before it',
    (localTime) => {
      const now = new Date(localTime);

      for (const script of SAMPLE_SCRIPTS) {
        const times = [...getTimedSteps(script, now).map(({ time }) => time), now];

        expect(times).toEqual(times.toSorted((left, right) => left.getTime() - right.getTime()));
      }
    },
  );
});
