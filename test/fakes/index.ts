import { createMMKV } from 'react-native-mmkv';
import initSqlJs from 'sql.js';

import type { Services } from '@/services';

import { FakeCamera } from './camera';
import { FakeDialogs } from './dialogs';
import { FakeAudio, FakeMusicPicker } from './music';
import { FakeVideoLibrary } from './video-library';
import { FakeVideoPlayer } from './video-player';
import { FakeVideoStorage } from './video-storage';
import { createFakePoseDetector } from '../../dev/fakes/pose-detector';
import { wrapSqlJsDatabase } from '../../dev/sql-js-database';

const DETECTOR_LATENCY_MS = 5;

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

/** The database is real SQLite, in memory: empty, or opened from `databaseFile`. */
export async function createFakeServices(databaseFile?: Uint8Array) {
    const sqlite = new (await initSqlJs()).Database(databaseFile);
    const videoStorage = new FakeVideoStorage();
    const findTrack = (videoUri: string) => videoStorage.files.get(videoUri)?.track;
    const players: FakeVideoPlayer[] = [];

    const services = {
        database: wrapSqlJsDatabase(sqlite),
        keyValueStorage: createMMKV(),
        poseDetector: createFakePoseDetector(findTrack, DETECTOR_LATENCY_MS),
        videoStorage,
        videoLibrary: new FakeVideoLibrary(videoStorage),
        camera: new FakeCamera(videoStorage),
        musicPicker: new FakeMusicPicker(),
        audio: new FakeAudio(),
        dialogs: new FakeDialogs(),
        systemSettings: { openAppSettings: jest.fn(async () => {}), setAppearance: jest.fn() },
        createVideoPlayer: (videoUri: string) => {
            const player = new FakeVideoPlayer(findTrack(videoUri)?.durationMs ?? Infinity);

            players.push(player);

            return player;
        },
    } satisfies Services;

    return {
        ...services,
        sqlite,
        getOpenPlayers: () => players.filter((player) => !player.isReleased),
    };
}
