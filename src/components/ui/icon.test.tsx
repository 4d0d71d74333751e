import { render, screen } from '@testing-library/react-native';

import { DirectionView } from './direction-view';
import { Icon, type IconName } from './icon';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

function renderRightToLeft(name: IconName) {
  render(
    <DirectionView direction="rtl">
      <Icon name={name} label="Icon" />
    </DirectionView>,
  );
  return screen.findByLabelText('Icon');
}

it.each(['chevron-back', 'log-out-outline'] as const)(
  'mirrors %s in a right-to-left layout',
  async (name) => {
    expect(await renderRightToLeft(name)).toHaveStyle(MIRRORED_STYLE);
  },
);

it.each(['play', 'checkmark'] as const)('does not mirror %s', async (name) => {
  expect(await renderRightToLeft(name)).not.toHaveStyle(MIRRORED_STYLE);
});
