import { create as createAxios } from 'axios';
import { createStore } from 'zustand';

import { BINARY_MIME } from './file-format.utils';
import type { FileStore, PendingFileStore } from './files.types';
import { assertUploadAccepted, rethrowTransferError } from './upload-response.rules';

const http = createAxios({
  headers: { 'Content-Type': BINARY_MIME },
  responseType: 'text',
  validateStatus: null,
});
const pendingUrisByKey = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Makes the browser ask before it closes or reloads the tab. */
function preventUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

const pendingFiles: PendingFileStore = {
  isPersistent: false,
  async addFile(key, uri) {
    pendingUrisByKey.set(key, uri);
    window.addEventListener('beforeunload', preventUnload);
  },
  findUri: (key) => pendingUrisByKey.get(key),
  removeFile(key) {
    const uri = pendingUrisByKey.get(key);
    if (uri === undefined) return;
    URL.revokeObjectURL(uri);
    pendingUrisByKey.delete(key);
    if (pendingUrisByKey.size === 0) window.removeEventListener('beforeunload', preventUnload);
  },
};

export const fileStore: FileStore = {
  pendingFiles,
  isShareSheetOpen: createStore<boolean>(() => false),
  getSize: async (uri) => (await readBlob(uri)).size,
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  releaseFile: (uri) => URL.revokeObjectURL(uri),

  async uploadFile(uri, url, { signal, onProgress }) {
    const blob = await readBlob(uri);
    const { status, data } = await http
      .put<string>(url, blob, {
        signal,
        onUploadProgress: ({ loaded }) => onProgress?.({ transferredBytes: loaded, totalBytes: blob.size }),
      })
      .catch(rethrowTransferError);
    assertUploadAccepted({ status, body: data });
  },

  /** The browser streams the file to disk and shows the progress itself. */
  async saveDownload({ url, fileName }) {
    // `download` applies to the same origin only; without `target`, a photo elsewhere would replace the app.
    Object.assign(document.createElement('a'), { href: url, download: fileName, target: '_blank' }).click();
    return 'saved';
  },

  /** The server forbids caching, so the browser holds no other file. */
  async deleteFiles() {
    [...pendingUrisByKey.keys()].forEach((key) => pendingFiles.removeFile(key));
  },
};
