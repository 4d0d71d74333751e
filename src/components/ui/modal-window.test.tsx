import { act, render, screen } from '@testing-library/react-native';
import { AppState, Modal, type ModalProps, Platform, View } from 'react-native';

import { colorPalettes } from '@/theme/tokens';

import { AppText } from './app-text';
import { DarkSchemeView } from './dark-scheme-view';
import { DirectionView } from './direction-view';
import { ModalSuspensionContext } from './modal-suspension.context';
import { ModalWindow } from './modal-window';

afterEach(() => jest.restoreAllMocks());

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

it('repeats the colours of a dark subtree in its own window', () => {
  render(
    <DarkSchemeView>
      <ModalWindow title="Participants" onDismiss={jest.fn()}>
        <AppText>Jonas Weber</AppText>
      </ModalWindow>
    </DarkSchemeView>,
  );

  expect(screen.getByText('Jonas Weber')).toHaveStyle({ color: colorPalettes.dark.foreground });
  expect(screen.getByLabelText('Participants').findByType(DirectionView).props.className).toContain(
    'scheme-dark',
  );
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

describe('with a nested modal', () => {
  function NestedModals({ isSuspended }: { isSuspended: boolean }) {
    return (
      <ModalSuspensionContext value={isSuspended}>
        <ModalWindow title="Editor" onDismiss={jest.fn()}>
          <ModalWindow title="Confirmation" onDismiss={jest.fn()}>
            <View />
          </ModalWindow>
        </ModalWindow>
      </ModalSuspensionContext>
    );
  }

  it('is dismissed after the nested modal when suspended, as iOS requires', () => {
    const dismissedTitles = new Set();
    const renderModal = Modal.prototype.render;
    jest.spyOn(Modal.prototype, 'render').mockImplementation(function (this: { props: ModalProps }) {
      if (!this.props.visible) dismissedTitles.add(this.props['aria-label']);
      return renderModal.call(this);
    });
    render(<NestedModals isSuspended={false} />);

    screen.rerender(<NestedModals isSuspended />);

    expect([...dismissedTitles]).toEqual(['Confirmation', 'Editor']);
  });

  it('presents the nested modal again after the suspension', () => {
    render(<NestedModals isSuspended={false} />);
    screen.rerender(<NestedModals isSuspended />);

    screen.rerender(<NestedModals isSuspended={false} />);

    expect(screen.getByLabelText('Confirmation')).toBeOnTheScreen();
  });
});
