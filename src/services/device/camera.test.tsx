import { render } from '@testing-library/react-native';
import { Camera as ExpoCamera } from 'expo-camera';
import type { RefObject } from 'react';

import { createDeviceCamera } from './camera';
import { installFakeAppState } from '../../../test/native/fakes/app-state';

const FILE_URI = 'file:///cache/Camera/1.mov';

let mockView: { recordAsync: jest.Mock; stopRecording: jest.Mock };

jest.mock('expo-camera', () => ({
    Camera: {},
    CameraView: ({ ref }: { ref: RefObject<unknown> }) => {
        ref.current = mockView;

        return null;
    },
}));
jest.useFakeTimers();

/** As on iOS, the view ignores a stop that arrives before capture has begun. */
function mountCamera(captureLatencyMs = 0) {
    let finishCapture: (() => void) | undefined;
    const captureStartMs = Date.now() + captureLatencyMs;

    mockView = {
        recordAsync: jest.fn(
            () =>
                new Promise((resolve) => {
                    finishCapture = () => resolve({ uri: FILE_URI });
                }),
        ),
        stopRecording: jest.fn(() => Date.now() >= captureStartMs && finishCapture?.()),
    };

    const setAppState = installFakeAppState();
    const camera = createDeviceCamera();
    render(<camera.Preview onReady={jest.fn()} onUnavailable={jest.fn()} />);

    return { camera, setAppState };
}

test.each([
    { hasCamera: true, hasMicrophone: true, expected: 'granted' },
    { hasCamera: false, hasMicrophone: true, expected: 'cameraDenied' },
    { hasCamera: true, hasMicrophone: false, expected: 'microphoneDenied' },
])('reports the permission status $expected', async ({ hasCamera, hasMicrophone, expected }) => {
    Object.assign(ExpoCamera, {
        requestCameraPermissionsAsync: async () => ({ granted: hasCamera }),
        requestMicrophonePermissionsAsync: async () => ({ granted: hasMicrophone }),
    });

    expect(await createDeviceCamera().requestPermissions()).toBe(expected);
});

test('resolves to the file when recording is stopped', async () => {
    const { camera } = mountCamera();
    const recording = camera.record(60_000);

    camera.stopRecording();

    expect(await recording).toBe(FILE_URI);
});

test('passes the maximum duration in whole seconds', () => {
    void mountCamera().camera.record(599_500);

    expect(mockView.recordAsync).toHaveBeenCalledWith({ maxDuration: 599 });
});

test('honours a stop that was requested before capture began', async () => {
    const { camera } = mountCamera(800);
    const onFinish = jest.fn();

    void camera.record(60_000).then(onFinish);
    camera.stopRecording();
    await jest.advanceTimersByTimeAsync(1000);

    expect(onFinish).toHaveBeenCalledWith(FILE_URI);
});

test('rejects when the camera has not answered a stop after 10 s', async () => {
    const { camera } = mountCamera(Infinity);
    const recording = camera.record(60_000);

    camera.stopRecording();
    jest.advanceTimersByTime(10_250);

    await expect(recording).rejects.toThrow('MAX_STOP_RETRY_COUNT');
});

test('keeps what was recorded when the app becomes inactive', async () => {
    const { camera, setAppState } = mountCamera();
    const recording = camera.record(60_000);

    setAppState('inactive');

    expect(await recording).toBe(FILE_URI);
});

test('starts one capture for two concurrent requests', () => {
    const { camera } = mountCamera();

    void camera.record(60_000);
    void camera.record(60_000);

    expect(mockView.recordAsync).toHaveBeenCalledTimes(1);
});

test('does not carry a stop over to the next recording', async () => {
    const { camera } = mountCamera();
    const onFinish = jest.fn();
    await Promise.all([camera.record(60_000), camera.stopRecording()]);

    void camera.record(60_000).then(onFinish);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(onFinish).not.toHaveBeenCalled();
});

test('rejects recording while the preview is not mounted', async () => {
    await expect(createDeviceCamera().record(60_000)).rejects.toThrow('not mounted');
});
