import { fillField, pressButton } from './user-actions';

export async function submitCredentials(
  username = 'elena.rossi@halden.example',
  password = 'correct horse battery',
) {
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Continue');
}

export async function fillNewPassword(password: string, repeatedPassword = password) {
  await fillField('New password', password);
  await fillField('Repeat password', repeatedPassword);
}
