import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { waitUntil } from './wait-until';

type HostElement = ReturnType<typeof screen.getByRole>;

function ignoresTouches(element: HostElement | null): boolean {
  return element !== null && (element.props.pointerEvents === 'none' || ignoresTouches(element.parent));
}

/**
 * Waits until a control accepts a press, because Testing Library drops any other press silently. A virtual list
 * ignores touches until it has scrolled to its initial position.
 */
async function findPressable(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name, disabled: false });
  await waitUntil(() => !ignoresTouches(element));
  return element;
}

export async function pressByRole(role: string, name: string | RegExp) {
  await userEvent.press(await findPressable(role, name));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** A chat row has a long press, which `userEvent.press` triggers when a slow render delays its release. */
export async function pressChatRow(name: string | RegExp) {
  await fireEventAsync.press(await findPressable('button', name));
}

/** Replaces the field's text in one step, as pasting or autofill does. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
