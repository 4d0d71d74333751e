import { createInstance } from 'i18next';

import { createPushMessage } from './notification-content.rules';
import { DEFAULT_PREFERENCES } from './notification-preferences.rules';

it.each([
  ['a member', 'caller', ['callBack', 'videoCall']],
  ['a phone', null, ['callBack']],
])(
  'offers the matching buttons for a missed call from %s',
  async (_description, callerId, expectedActions) => {
    const t = await createInstance().init();
    const notification = { kind: 'missedCall', callId: 'call', callerId } as const;

    const { buttons } = createPushMessage(
      t,
      { notification, title: 'Caller', body: 'Missed call' },
      DEFAULT_PREFERENCES,
    );

    expect(buttons.map(({ action }) => action)).toEqual(expectedActions);
  },
);
