import { act, render, screen } from '@testing-library/react-native';
import { AppState, Platform, View } from 'react-native';

import { ModalWindow } from './modal-window';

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
