import { Directory, type File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

import { getLocalFileName } from './file-format.utils';
import type { Download, DownloadOutcome } from './files.types';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const isShareSheetOpen = createStore<boolean>(() => false);

function rethrowUnlessCode(error: unknown, code: string): void {
  if (!(error instanceof Error && 'code' in error && error.code === code)) throw error;
}

/** Tries one name after another, because some document providers list a directory by id and not by name. */
async function copyWithUnusedName(file: File, directory: Directory): Promise<void> {
  const originalName = file.name;
  for (let copyNumber = 1; ; copyNumber += 1) {
    try {
      return await file.copy(directory);
    } catch (error) {
      rethrowUnlessCode(error, 'ERR_DESTINATION_ALREADY_EXISTS');
      file.rename(getLocalFileName(originalName, ` (${copyNumber})`));
    }
  }
}

async function saveToPickedDirectory(file: File): Promise<DownloadOutcome> {
  try {
    await copyWithUnusedName(file, await Directory.pickDirectoryAsync());
    return 'saved';
  } catch (error) {
    rethrowUnlessCode(error, 'ERR_PICKER_CANCELLED');
    return 'dismissed';
  }
}

async function shareFile(file: File, mime: string): Promise<void> {
  isShareSheetOpen.setState(true);
  try {
    await shareAsync(file.uri, { mimeType: mime });
  } finally {
    isShareSheetOpen.setState(false);
  }
}

async function openInViewer(file: File, mime: string): Promise<void> {
  const intent = { data: file.contentUri, type: mime, flags: FLAG_GRANT_READ_URI_PERMISSION };
  // The intent fails when no installed app can show the type.
  await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(file, mime));
}

/** Passes a downloaded file to the phone's share sheet, a viewer app or a directory of the user's choice. */
export async function exportFile(file: File, { action, mime }: Download): Promise<DownloadOutcome> {
  if (Platform.OS === 'android' && action === 'save') return saveToPickedDirectory(file);
  if (Platform.OS === 'android' && action === 'open') await openInViewer(file, mime);
  else await shareFile(file, mime);
  return 'saved';
}
