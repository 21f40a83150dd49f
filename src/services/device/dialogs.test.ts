import { Alert } from 'react-native';

import { createDeviceDialogs } from './dialogs';

const OPTIONS = { title: 'Delete?', message: 'This is permanent.', confirmLabel: 'Delete' };

const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
const dialogs = createDeviceDialogs();

function pressButton(label: string) {
    const [, , buttons] = alertSpy.mock.lastCall!;

    buttons!.find(({ text }) => text === label)!.onPress!();
}

test('an alert resolves on OK', async () => {
    const dismissal = dialogs.showAlert(OPTIONS);

    pressButton('OK');

    await expect(dismissal).resolves.toBeUndefined();
});

test.each([
    ['Delete', true],
    ['Cancel', false],
])('a confirmation answered with %s resolves to %s', async (label, expected) => {
    const answer = dialogs.showConfirmation(OPTIONS);

    pressButton(label);

    expect(await answer).toBe(expected);
});

test("a confirmation dismissed with Android's back button resolves to false", async () => {
    const answer = dialogs.showConfirmation(OPTIONS);
    const [, , , alertOptions] = alertSpy.mock.lastCall!;

    alertOptions!.onDismiss!();

    expect(await answer).toBe(false);
});
