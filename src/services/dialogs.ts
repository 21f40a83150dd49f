export interface AlertOptions {
    title: string;
    message: string;
}

export interface ConfirmOptions extends AlertOptions {
    confirmLabel: string;
    isDestructive?: boolean;
}

export interface Dialogs {
    /** Resolves when the user dismisses the alert. */
    showAlert(options: AlertOptions): Promise<void>;
    /** Resolves to false on Cancel or any other dismissal. */
    showConfirmation(options: ConfirmOptions): Promise<boolean>;
}
