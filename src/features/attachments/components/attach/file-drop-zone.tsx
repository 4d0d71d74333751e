import type { FileDropZoneProps } from './file-drop-zone.types';

/** Only a browser delivers dropped and pasted files. */
export function FileDropZone(_props: FileDropZoneProps): null {
  return null;
}
