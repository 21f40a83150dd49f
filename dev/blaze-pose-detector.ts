import { JOINT_NAMES, SAMPLE_INTERVAL_MS } from '@/scoring';
import type { Pose, PoseDetector } from '@/services/pose-detector';
import type { NormalizedLandmark, Options, Pose as BlazePose } from '@mediapipe/pose';

import { parseClipUri } from './clips';
import { drawFrame, loadVideoElement } from './video-element';

/** The package is a classic script, which defines a global instead of exports. */
declare const window: { Pose: typeof BlazePose };

/** BlazePose's landmark index of each entry of JOINT_NAMES. */
const LANDMARK_INDICES = [0, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28];
const FRAME_LONG_SIDE = 720;

/** `useCpuInference` is missing from the declared options. It is far faster without a GPU. */
const MODEL_OPTIONS: Options & { useCpuInference: boolean } = {
    modelComplexity: 1,
    smoothLandmarks: false,
    useCpuInference: true,
};

async function loadModel(): Promise<BlazePose> {
    await import('@mediapipe/pose');

    // metro.config.js serves the package's model files at this path.
    const model = new window.Pose({ locateFile: (fileName) => `/mediapipe/${fileName}` });

    model.setOptions(MODEL_OPTIONS);
    await model.initialize();

    return model;
}

function convertLandmarks(landmarks: NormalizedLandmark[]): Pose {
    const entries = JOINT_NAMES.map((jointName, index) => {
        const { x, y, visibility = 0 } = landmarks[LANDMARK_INDICES[index]];

        return [jointName, { x, y, c: visibility }];
    });

    return { joints: Object.fromEntries(entries) };
}

/** Detects poses in real footage, in the browser. */
export function createBlazePoseDetector(): PoseDetector {
    let model: BlazePose | null = null;
    let video: HTMLVideoElement | null = null;
    /** The model requires timestamps that increase across videos. */
    let timestampMs = 0;
    let queue: Promise<unknown> = Promise.resolve();

    async function detectPose(videoUri: string, tMs: number): Promise<Pose | null> {
        let pose: Pose | null = null;

        model ??= await loadModel();
        video ??= await loadVideoElement(parseClipUri(videoUri).url);
        timestampMs += SAMPLE_INTERVAL_MS;
        model.onResults(({ poseLandmarks }) => {
            pose = poseLandmarks ? convertLandmarks(poseLandmarks) : null;
        });
        await model.send({ image: await drawFrame(video, tMs, FRAME_LONG_SIDE) }, timestampMs);

        return pose;
    }

    function enqueue<Result>(run: () => Result | Promise<Result>): Promise<Result> {
        const result = queue.then(run, run);

        queue = result;

        return result;
    }

    return {
        detect: (videoUri, tMs) => enqueue(() => detectPose(videoUri, tMs)),
        releaseDecoder: () =>
            enqueue(() => {
                video = null;
                model?.reset();
            }),
    };
}
