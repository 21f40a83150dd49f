export interface SystemSettings {
    /** Opens the app's page in the system settings, where permissions are changed. */
    openAppSettings(): Promise<void>;
    /** Sets the appearance of the system's own views in this app, such as alerts and the keyboard. */
    setAppearance(appearance: 'dark' | 'light' | 'system'): void;
}
