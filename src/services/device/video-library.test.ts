import { createDeviceVideoLibrary } from './video-library';
import { createCodedError, setAndroidApiLevel } from '../../../test/native/fakes/platform';

const VIDEO_URI = 'file:///cache/ImagePicker/1.mp4';

let mockAccess: 'all' | 'limited' | 'none';
let mockPickerResult: object;
let mockLookupError: Error | null;
let mockSavedUris: string[];

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: async () => mockPickerResult }));
jest.mock('expo-media-library', () => ({
    getPermissionsAsync: async () => ({ accessPrivileges: mockAccess }),
    requestPermissionsAsync: async () => ({ granted: mockAccess !== 'none' }),
    Asset: class {
        static async create(uri: string) {
            mockSavedUris.push(uri);
        }

        getDuration() {
            return mockLookupError ? Promise.reject(mockLookupError) : Promise.resolve(1000);
        }
    },
}));

const library = createDeviceVideoLibrary();

beforeEach(() => {
    mockAccess = 'all';
    mockPickerResult = { canceled: false, assets: [{ uri: VIDEO_URI, fileName: 'Dance.mp4' }] };
    mockLookupError = null;
    mockSavedUris = [];
});

afterEach(() => jest.restoreAllMocks());

describe('pickVideo', () => {
    test('gives the temporary copy', async () => {
        expect(await library.pickVideo()).toEqual({
            status: 'picked',
            video: { uri: VIDEO_URI, fileName: 'Dance.mp4', assetId: null },
        });
    });

    test('keeps the assetId of an asset that the library returns', async () => {
        mockPickerResult = { canceled: false, assets: [{ uri: VIDEO_URI, assetId: '1/L0/001' }] };

        expect(await library.pickVideo()).toMatchObject({ video: { assetId: '1/L0/001' } });
    });

    test('omits the assetId of an asset that the library does not return', async () => {
        mockPickerResult = { canceled: false, assets: [{ uri: VIDEO_URI, assetId: '1/L0/001' }] };
        mockLookupError = createCodedError('ERR_ASSET_NOT_FOUND');

        expect(await library.pickVideo()).toMatchObject({ video: { assetId: null } });
    });

    test('gives cancelled when the picker is closed', async () => {
        mockPickerResult = { canceled: true, assets: null };

        expect(await library.pickVideo()).toEqual({ status: 'cancelled' });
    });

    test('gives denied without library access on iOS', async () => {
        mockAccess = 'none';

        expect(await library.pickVideo()).toEqual({ status: 'denied' });
    });

    test('needs no library access on Android', async () => {
        mockAccess = 'none';
        setAndroidApiLevel(29);

        expect(await library.pickVideo()).toMatchObject({ status: 'picked' });
    });
});

describe('saveVideo without library access', () => {
    beforeEach(() => {
        mockAccess = 'none';
    });

    test('is denied on iOS', async () => {
        expect(await library.saveVideo(VIDEO_URI)).toBe('denied');
    });

    test('is denied on Android 10', async () => {
        setAndroidApiLevel(29);

        expect(await library.saveVideo(VIDEO_URI)).toBe('denied');
    });

    test('saves on Android 11', async () => {
        setAndroidApiLevel(30);

        await library.saveVideo(VIDEO_URI);

        expect(mockSavedUris).toEqual([VIDEO_URI]);
    });
});

test.each([
    { access: 'all', errorCode: 'ERR_ASSET_NOT_FOUND', expected: true },
    { access: 'all', errorCode: null, expected: false },
    { access: 'all', errorCode: 'ERR_UNEXPECTED', expected: false },
    { access: 'limited', errorCode: 'ERR_ASSET_NOT_FOUND', expected: false },
] as const)(
    'isAssetDeleted is $expected with access $access and lookup error $errorCode',
    async ({ access, errorCode, expected }) => {
        mockAccess = access;
        mockLookupError = errorCode && createCodedError(errorCode);

        expect(await library.isAssetDeleted('1/L0/001')).toBe(expected);
    },
);
