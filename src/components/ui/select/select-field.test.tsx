import { pressButton, pressByRole } from '@test/user-actions';
import { render, screen } from '@testing-library/react-native';

import { SelectField } from './select-field';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key: string) => key }) }));

async function openOptions(optionCount: number) {
  const onSelect = jest.fn();
  const options = Array.from({ length: optionCount }, (_, value) => ({ value, label: `Member ${value}` }));
  render(<SelectField label="Owner" options={options} selectedValue={0} onSelect={onSelect} />);
  await pressButton('Owner: Member 0');
  return { onSelect };
}

it.each([3, 500])('selects one of %i options', async (optionCount) => {
  const { onSelect } = await openOptions(optionCount);

  await pressByRole('radio', 'Member 2');

  expect(onSelect).toHaveBeenCalledWith(2);
});

it('renders only the options near the viewport of a long list', async () => {
  await openOptions(500);

  expect((await screen.findAllByRole('radio')).length).toBeLessThan(50);
});
