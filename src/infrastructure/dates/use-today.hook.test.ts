import { setTimeZone } from '@test/messaging/time-zone';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { dateLocale } from '@/infrastructure/i18n/locales/en';

import { DateFormat } from './date-format';
import { useToday } from './use-today.hook';

const addAppStateListener = jest.mocked(AppState.addEventListener);

beforeEach(() => {
  setTimeZone('Asia/Tokyo');
  jest.useFakeTimers({ now: new Date('2026-03-02T08:00+09:00') });
  addAppStateListener.mockClear();
});

function renderDayLabel() {
  const labels = { today: 'Today', yesterday: 'Yesterday' };
  return renderHook(() => new DateFormat(dateLocale, useToday(), labels).formatDay('2026-03-02T07:00+09:00'))
    .result;
}

it('labels a 07:00 message in Tokyo Today at 08:00 and 10:00, and Yesterday at 00:01', () => {
  const label = renderDayLabel();

  const labels = ['2026-03-02T08:00', '2026-03-02T10:00', '2026-03-03T00:01'].map((time) => {
    act(() => jest.advanceTimersByTime(Date.parse(`${time}+09:00`) - Date.now()));
    return label.current;
  });

  expect(labels).toEqual(['Today', 'Today', 'Yesterday']);
});

it('detects a midnight that passed while timers were suspended', () => {
  const label = renderDayLabel();
  jest.setSystemTime(new Date('2026-03-03T06:00+09:00'));

  act(() => addAppStateListener.mock.lastCall?.[1]('active'));

  expect(label.current).toBe('Yesterday');
});

it('shares one AppState subscription among all components', () => {
  renderDayLabel();
  renderDayLabel();

  expect(addAppStateListener).toHaveBeenCalledTimes(1);
});
