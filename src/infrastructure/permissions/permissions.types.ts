export const PERMISSION_KINDS = ['microphone', 'camera', 'location'] as const;

export type PermissionKind = (typeof PERMISSION_KINDS)[number];

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** The permission system of the operating system or the browser. */
export interface SystemPermissions {
  /** Never shows a prompt. */
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Prompts unless the system has stored a refusal, and resolves with whether access is granted. */
  requestAccess(kind: PermissionKind): Promise<boolean>;
  /** Absent in browsers, where a page cannot open the site settings. */
  openSettings?: () => Promise<void>;
}
