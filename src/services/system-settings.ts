export interface SystemSettings {
    /** Opens the app's page in the system settings, where permissions are changed. */
    openAppSettings(): Promise<void>;
}
