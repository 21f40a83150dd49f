import { Platform } from 'react-native';

/** Tests run as iOS by default. `jest.restoreAllMocks` undoes this. */
export function setAndroidApiLevel(apiLevel: number): void {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

export function createCodedError(code: string): Error {
    return Object.assign(new Error(code), { code });
}
