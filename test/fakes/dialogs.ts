import type { AlertOptions, ConfirmOptions, Dialogs } from '@/services/dialogs';

export class FakeDialogs implements Dialogs {
    /** The user's answer to every confirmation. */
    isConfirmed = false;
    readonly shown: (AlertOptions | ConfirmOptions)[] = [];

    async showAlert(options: AlertOptions) {
        this.shown.push(options);
    }

    async showConfirmation(options: ConfirmOptions) {
        this.shown.push(options);

        return this.isConfirmed;
    }
}
