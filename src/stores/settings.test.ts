import { createMMKV } from 'react-native-mmkv';

import { createSettingsStore } from './settings';

const DEFAULTS = { defaultDelayMs: 500, defaultSpeed: 1, overlay: true, appearance: 'dark' };

function loadSettings(storedText: string) {
    const keyValueStorage = createMMKV();

    keyValueStorage.set('settings', storedText);

    return createSettingsStore(keyValueStorage).getState();
}

test('replaces invalid values by their defaults and keeps the valid ones', () => {
    const state = { defaultDelayMs: 2100, defaultSpeed: 3, overlay: 'yes', appearance: 'light' };

    expect(loadSettings(JSON.stringify({ state, version: 1 }))).toMatchObject({
        ...DEFAULTS,
        appearance: 'light',
    });
});

test.each(['{"state":', 'null', '{"state":7,"version":1}'])(
    'uses the defaults when %s is stored',
    (storedText) => {
        expect(loadSettings(storedText)).toMatchObject(DEFAULTS);
    },
);
