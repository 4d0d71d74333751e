/** The phone's screen lock and app switcher. */
export interface DeviceSecurity {
  /** Resolves with whether a passcode or biometrics are set up. */
  hasScreenLock(): Promise<boolean>;
  /** Shows the system's biometric prompt, with the passcode as its fallback. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
