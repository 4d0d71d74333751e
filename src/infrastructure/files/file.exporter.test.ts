import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { exportFile, isShareSheetOpen } from './file.exporter';
import type { Download } from './files.types';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) }));

const file = new File(Paths.cache, 'Term sheet.pdf');

function exportOnPlatform(platform: 'ios' | 'android', action: Download['action']) {
  jest.replaceProperty(Platform, 'OS', platform);
  return exportFile(file, {
    url: 'https://sotto.example/files/1',
    fileName: file.name,
    mime: 'application/pdf',
    action,
  });
}

function failDirectoryPicker(code: string) {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => jest.clearAllMocks());

it.each(['open', 'save', 'share'] as const)('shows the share sheet for %s on iOS', async (action) => {
  await exportOnPlatform('ios', action);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/pdf' });
});

it('reports the share sheet as open until it closes', async () => {
  const exporting = exportOnPlatform('ios', 'share');
  expect(isShareSheetOpen.getState()).toBe(true);

  await exporting;

  expect(isShareSheetOpen.getState()).toBe(false);
});

describe('on Android', () => {
  it('opens a file in a viewer that may read it', async () => {
    await exportOnPlatform('android', 'open');

    expect(jest.mocked(startActivityAsync).mock.calls).toMatchObject([
      ['android.intent.action.VIEW', { type: 'application/pdf', flags: 1 }],
    ]);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('shares a file that no app can open', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    await exportOnPlatform('android', 'open');

    expect(shareAsync).toHaveBeenCalled();
  });

  it('reports a cancelled directory picker as dismissed', async () => {
    failDirectoryPicker('ERR_PICKER_CANCELLED');

    expect(await exportOnPlatform('android', 'save')).toBe('dismissed');
  });

  it('rejects when saving fails for another reason', async () => {
    failDirectoryPicker('ERR_MISSING_ACTIVITY');

    await expect(exportOnPlatform('android', 'save')).rejects.toThrow('ERR_MISSING_ACTIVITY');
  });
});
