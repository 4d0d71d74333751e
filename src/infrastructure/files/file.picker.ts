import { getDocumentAsync } from 'expo-document-picker';
import { type ImagePickerResult, launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';

import { fileStore } from './file.store';
import { BINARY_MIME } from './file-format.utils';
import type { FilePicker, LocalFile } from './files.types';

export function toLocalFiles({ assets }: ImagePickerResult): Promise<LocalFile[]> {
  return Promise.all(
    (assets ?? []).map(async ({ uri, fileName, mimeType, file }) => ({
      uri,
      fileName: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      mime: mimeType || BINARY_MIME,
      // A phone reports the size of the original, which can differ from that of the exported copy.
      sizeBytes: file?.size ?? (await fileStore.getSize(uri)),
    })),
  );
}

/** The system's pickers need no permission, since they reveal only what the user selects. */
export const filePicker: FilePicker = {
  async pickDocuments({ mimeTypes, allowsMultiple } = {}) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple, base64: false });
    return Promise.all(
      (assets ?? []).map(async ({ uri, name, mimeType, size }) => ({
        uri,
        fileName: name,
        mime: mimeType || BINARY_MIME,
        sizeBytes: size ?? (await fileStore.getSize(uri)),
      })),
    );
  },

  async pickMedia() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      // iPhones record HEVC, which not every browser plays.
      videoExportPreset: VideoExportPreset.H264_1920x1080,
    });
    return toLocalFiles(result);
  },
};
