import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './button';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key: string) => key }) }));

it('ignores presses while it loads, and stays focusable', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true, disabled: false }));

  expect(onPress).not.toHaveBeenCalled();
});
