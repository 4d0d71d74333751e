import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeDependencies } from '@test/fake-dependencies';
import { waitUntil } from '@test/wait-until';

describe('PermissionService', () => {
  it('shows no prompt before the first use', async () => {
    const { permissions } = createFakeDependencies();

    await flushPromises();

    expect(permissions.requestAccess).not.toHaveBeenCalled();
  });

  it('prompts once for a permission that is granted', async () => {
    const { permissions } = createFakeDependencies();

    await permissions.requestPermission('camera');
    const isGranted = await permissions.requestPermission('camera');

    expect(isGranted).toBe(true);
    expect(permissions.requestAccess).toHaveBeenCalledTimes(1);
  });

  it('records a refusal for that permission only', async () => {
    const { permissions } = createFakeDependencies();
    permissions.setAllowed('camera', false);

    await permissions.requestPermission('camera');

    expect(permissions.statuses.getState()).toMatchObject({ camera: 'denied', microphone: 'undetermined' });
  });

  it('detects access allowed in the settings when the app returns to the foreground', async () => {
    const { permissions, appActivity } = createFakeDependencies();
    permissions.setAllowed('microphone', false);
    await permissions.requestPermission('microphone');

    appActivity.state.setState('background');
    permissions.setAllowed('microphone', true);
    appActivity.state.setState('active');

    await waitUntil(() => permissions.statuses.getState().microphone !== 'denied');
    expect(permissions.statuses.getState().microphone).toBe('granted');
  });
});
