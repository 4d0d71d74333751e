import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

export async function pressByRole(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** A chat row has a long press, which `userEvent.press` triggers when a slow render delays its release. */
export async function pressChatRow(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

/** Replaces the field's text in one step, as pasting or autofill does. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
