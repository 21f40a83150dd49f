import type { MMKV } from 'react-native-mmkv';

import type { Database } from '@/db';

import type { Audio } from './audio';
import type { Camera } from './camera';
import type { Dialogs } from './dialogs';
import type { MusicPicker } from './music-picker';
import type { PoseDetector } from './pose-detector';
import type { SystemSettings } from './system-settings';
import type { VideoLibrary } from './video-library';
import type { VideoPlayer } from './video-player';
import type { VideoStorage } from './video-storage';

/** Everything that differs between a phone, the preview and a test. */
export interface Services {
    database: Database;
    keyValueStorage: MMKV;
    poseDetector: PoseDetector;
    videoLibrary: VideoLibrary;
    videoStorage: VideoStorage;
    camera: Camera;
    musicPicker: MusicPicker;
    audio: Audio;
    systemSettings: SystemSettings;
    dialogs: Dialogs;
    createVideoPlayer: (videoUri: string) => VideoPlayer;
}
