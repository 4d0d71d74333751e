import { act, render, screen } from '@testing-library/react-native';
import { AppState, Platform, View } from 'react-native';

import { DirectionView } from './direction-view';
import { ModalWindow } from './modal-window';

it('repeats the layout direction in its own window', () => {
  render(
    <DirectionView direction="rtl">
      <ModalWindow title="Photo" onDismiss={jest.fn()}>
        <View />
      </ModalWindow>
    </DirectionView>,
  );

  expect(screen.getByLabelText('Photo').findByType(DirectionView).props.direction).toBe('rtl');
});

it('hides its content in the iOS app switcher', () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  render(
    <ModalWindow title="Photo" isOpaque onDismiss={jest.fn()}>
      <View aria-label="Contract" />
    </ModalWindow>,
  );
  expect(screen.getByLabelText('Contract')).toBeVisible();
  jest.replaceProperty(Platform, 'OS', 'ios');

  act(() => addListener.mock.lastCall![1]('inactive'));

  expect(screen.getByLabelText('Contract')).not.toBeVisible();
});
