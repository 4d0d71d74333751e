import { buildApiError, buildDevice } from '@test/account.builders';
import { createFakeDependencies } from '@test/fake-dependencies';
import { renderSignedInApp } from '@test/render-app';
import { fillNewPassword } from '@test/sign-in.actions';
import { startStubServer, type StubServer } from '@test/stub-server';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { LOCK_GRACE_PERIOD_MS } from '../services/app-lock.service';

const phone = buildDevice({ name: 'iPhone 17', isCurrent: true });
const browser = buildDevice({ platform: 'web', name: 'Windows' });
let server: StubServer;

beforeEach(async () => {
  let devices = [browser, phone];
  server = await startStubServer();
  server.handle('get', '/auth/devices', () => ({ items: devices, nextCursor: null }));
  server.handle('delete', '/auth/devices/{id}', ({ path }) => {
    devices = devices.filter((device) => device.id !== path.id);
  });
});

async function openSecurity() {
  const dependencies = createFakeDependencies();
  await renderSignedInApp(server, { dependencies });
  await pressByRole('tab', 'Settings');
  await pressButton('Security and devices');
  return dependencies;
}

describe('devices', () => {
  it('offers to sign out only the other devices', async () => {
    await openSecurity();

    expect(await screen.findByRole('button', { name: /^Sign out / })).toHaveAccessibleName(
      'Sign out Browser on Windows',
    );
  });

  it('removes a device from the list after signing it out', async () => {
    await openSecurity();

    await pressButton('Sign out Browser on Windows');
    await pressButton('Sign out device');

    await waitFor(() => expect(screen.queryByText('Browser on Windows')).not.toBeOnTheScreen());
    expect(screen.getByText('iPhone 17')).toBeOnTheScreen();
  });

  it('loads the list on a retry after a failure', async () => {
    server.reject('get', '/auth/devices', buildApiError('forbidden'));
    await openSecurity();
    await screen.findByRole('button', { name: 'Retry' });
    server.handle('get', '/auth/devices', () => ({ items: [phone], nextCursor: null }));

    await pressButton('Retry');

    expect(await screen.findByText('This device')).toBeOnTheScreen();
  });
});

describe('password', () => {
  async function changePassword() {
    await openSecurity();
    await pressButton('Change password');
    await fillField('Current password', 'the old password');
    await fillNewPassword('the new password');
    await pressButton('Save');
  }

  it('saves the new password and confirms it', async () => {
    server.handle('post', '/auth/change-password', () => undefined);

    await changePassword();

    expect(await screen.findByText('Your password has been changed.')).toBeOnTheScreen();
    expect(server.getRequests('post', '/auth/change-password')[0]?.body).toEqual({
      currentPassword: 'the old password',
      newPassword: 'the new password',
    });
  });

  it.each([
    ['wrong_current_password', 'That isn’t your current password.'],
    ['internal_error', 'The server ran into a problem. Please try again.'],
  ] as const)('keeps the form and explains %s', async (code, message) => {
    server.reject('post', '/auth/change-password', buildApiError(code));

    await changePassword();

    expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('the new password');
  });
});

describe('app lock', () => {
  async function turnOnSwitch(name: string) {
    await fireEventAsync(await screen.findByRole('switch', { name }), 'valueChange', true);
  }

  async function returnToLockedApp() {
    const { appActivity, deviceSecurity } = await openSecurity();
    await turnOnSwitch('App lock');
    deviceSecurity.authenticateUser.mockResolvedValueOnce(false);
    await act(async () => appActivity.state.setState('background'));
    const returnTimeMs = Date.now() + LOCK_GRACE_PERIOD_MS;
    await act(async () => {
      const getTime = jest.spyOn(Date, 'now').mockReturnValue(returnTimeMs);
      appActivity.state.setState('active');
      getTime.mockRestore();
    });
    return { deviceSecurity };
  }

  it('says why it cannot unlock after the screen lock was removed', async () => {
    const { deviceSecurity } = await returnToLockedApp();
    deviceSecurity.hasScreenLock.mockResolvedValue(false);

    await pressButton('Unlock');

    expect(await screen.findByText(/Set up a screen lock/)).toBeOnTheScreen();
  });

  it('signs out without unlocking', async () => {
    await returnToLockedApp();

    await pressButton('Sign out');
    await pressButton('Sign out now');

    await waitFor(() => expect(server.getRequests('post', '/auth/logout')).toHaveLength(1));
  });

  it('hides the content while authentication fails', async () => {
    await returnToLockedApp();

    expect(await screen.findByRole('heading')).toHaveTextContent('Sotto is locked');
  });

  it('returns to the same screen after unlocking', async () => {
    await returnToLockedApp();

    await pressButton('Unlock');

    expect(await screen.findByRole('heading', { name: 'Security and devices' })).toBeOnTheScreen();
  });

  it('asks for a screen lock when the phone has none', async () => {
    const { deviceSecurity } = await openSecurity();
    deviceSecurity.hasScreenLock.mockResolvedValue(false);

    await turnOnSwitch('App lock');

    expect(await screen.findByText(/Set up a screen lock/)).toBeOnTheScreen();
  });

  it('hides the app in the app switcher on request', async () => {
    const { deviceSecurity } = await openSecurity();

    await turnOnSwitch('Hide in app switcher');

    expect(deviceSecurity.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
  });
});
