export const PERMISSION_NAMES = [
  'bluetooth',
  'location',
  'backgroundLocation',
  'notifications',
  'fullScreenAlarm',
  'batteryExemption',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/**
 * `denied` can be requested; `blocked` changes only in the system settings;
 * `notApplicable` does not exist on this operating system.
 */
export type PermissionStatus =
  'granted' | 'denied' | 'blocked' | 'notApplicable';

export interface Permissions {
  /** Never prompts. On Android it reports a blocked permission as `denied`. */
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Shows the system prompt, or the settings page where there is no prompt. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
}
