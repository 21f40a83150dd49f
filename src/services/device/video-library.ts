import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { VideoLibrary } from '../video-library';
import { hasErrorCode } from './has-error-code';

const ANDROID_11_API_LEVEL = 30;
const WRITE_ONLY = true;

/** Android's photo picker needs no permission. On iOS, limited access counts as granted. */
async function requestReadAccess(): Promise<boolean> {
    return Platform.OS === 'android' || (await requestPermissionsAsync()).granted;
}

async function requestWriteAccess(): Promise<boolean> {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) {
        return true;
    }

    return (await requestPermissionsAsync(WRITE_ONLY)).granted;
}

/** With limited access, an asset that the user did not select looks deleted. */
async function hasFullReadAccess(): Promise<boolean> {
    return Platform.OS === 'ios' && (await getPermissionsAsync()).accessPrivileges === 'all';
}

async function isAssetMissing(assetId: string): Promise<boolean> {
    if (!(await hasFullReadAccess())) {
        return false;
    }

    try {
        await new Asset(`ph://${assetId}`).getDuration();

        return false;
    } catch (error) {
        return hasErrorCode(error, 'ERR_ASSET_NOT_FOUND');
    }
}

export function createDeviceVideoLibrary(): VideoLibrary {
    return {
        isAssetDeleted: isAssetMissing,

        async pickVideo() {
            if (!(await requestReadAccess())) {
                return { status: 'denied' };
            }

            const result = await launchImageLibraryAsync({ mediaTypes: ['videos'] });

            if (result.canceled) {
                return { status: 'cancelled' };
            }

            const [{ uri, fileName = null, assetId = null }] = result.assets;
            // PhotoKit does not return assets of the locked Hidden album, so they would count as deleted.
            const isHidden = assetId !== null && (await isAssetMissing(assetId));

            return {
                status: 'picked',
                video: { uri, fileName, assetId: isHidden ? null : assetId },
            };
        },

        async saveVideo(videoUri) {
            if (!(await requestWriteAccess())) {
                return 'denied';
            }

            await Asset.create(videoUri);

            return 'saved';
        },
    };
}
