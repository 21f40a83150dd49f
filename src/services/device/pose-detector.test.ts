import { createMMKV } from 'react-native-mmkv';

import { createDevicePoseDetector } from './pose-detector';
import { poseDetectorModule } from '../../../modules/pose-detector';
import { installFakeAppState } from '../../../test/native/fakes/app-state';
import { createCodedError } from '../../../test/native/fakes/platform';
import type { PoseDetector } from '../pose-detector';

jest.mock('../../../modules/pose-detector', () => ({
    poseDetectorModule: { detectBodies: jest.fn(), releaseDecoder: jest.fn() },
}));

const VIDEO_URI = 'file:///dance.mp4';
const LEFT_BODY = { nose: { x: 0.1, y: 0.2, c: 1 }, leftHip: { x: 0.1, y: 0.5, c: 1 } };
const RIGHT_BODY = { nose: { x: 0.9, y: 0.2, c: 1 }, leftHip: { x: 0.9, y: 0.5, c: 1 } };

const detectBodies = jest.mocked(poseDetectorModule.detectBodies);
const setAppState = installFakeAppState();
let detector: PoseDetector;

beforeEach(() => {
    setAppState('active');
    detector = createDevicePoseDetector(createMMKV());
});

function detectFrame(bodies: (typeof LEFT_BODY)[], tMs: number, videoUri = VIDEO_URI) {
    detectBodies.mockResolvedValueOnce({ aspectRatio: 1, bodies });

    return detector.detect(videoUri, tMs);
}

test('resolves to null for a frame without a person', async () => {
    expect(await detectFrame([], 0)).toBeNull();
});

test('keeps to one person across concurrent requests', async () => {
    const poses = [detectFrame([LEFT_BODY], 0), detectFrame([RIGHT_BODY, LEFT_BODY], 100)];

    expect(await Promise.all(poses)).toEqual([{ joints: LEFT_BODY }, { joints: LEFT_BODY }]);
});

test('selects the person of each video separately', async () => {
    await detectFrame([LEFT_BODY], 0);

    expect(await detectFrame([RIGHT_BODY], 0, 'file:///other.mp4')).toEqual({ joints: RIGHT_BODY });
});

test('selects the person again after the decoder is released', async () => {
    await detectFrame([LEFT_BODY], 0);
    await detector.releaseDecoder(VIDEO_URI);

    expect(await detectFrame([RIGHT_BODY], 0)).toEqual({ joints: RIGHT_BODY });
});

test('reports a reclaimed decoder as an interruption', async () => {
    detectBodies.mockRejectedValueOnce(createCodedError('ERR_DECODER_INTERRUPTED'));

    await expect(detector.detect(VIDEO_URI, 0)).rejects.toMatchObject({ reason: 'interrupted' });
});

test('reports any failure as an interruption when the app left the foreground meanwhile', async () => {
    detectBodies.mockRejectedValueOnce(createCodedError('ERR_UNEXPECTED'));
    const detection = detector.detect(VIDEO_URI, 0);

    setAppState('background');
    setAppState('active');

    await expect(detection).rejects.toMatchObject({ reason: 'interrupted' });
});

test('passes on a failure of the frame itself', async () => {
    const error = createCodedError('ERR_DECODING_FAILED');
    detectBodies.mockRejectedValueOnce(error);

    await expect(detector.detect(VIDEO_URI, 0)).rejects.toBe(error);
});
