import type { NormalizedLandmark, Pose as PoseModel } from '@mediapipe/pose';
import type { Browser } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
    JOINT_NAMES,
    type Joints,
    type PoseFrame,
    SAMPLE_FPS,
    SAMPLE_INTERVAL_MS,
} from '@/scoring';

/** Defined in the page by pose.js. */
declare const Pose: typeof PoseModel;

const MODEL_DIRECTORY = path.dirname(require.resolve('@mediapipe/pose'));
/** Never resolved: every request of the page is fulfilled from disk. */
const PAGE_URL = 'https://blazepose.invalid/';
/** BlazePose's landmark index for each of `JOINT_NAMES`. */
const LANDMARK_INDICES = [0, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28];

const MODEL_OPTIONS = {
    modelComplexity: 1,
    smoothLandmarks: false,
    // Missing from the package's types; about nine times faster on a machine without a GPU.
    useCpuInference: true,
} as const;

interface DetectionRequest {
    frameUrls: string[];
    intervalMs: number;
    options: typeof MODEL_OPTIONS;
}

/** Runs in the page, so it can use nothing from this module. */
async function detectLandmarks({
    frameUrls,
    intervalMs,
    options,
}: DetectionRequest): Promise<NormalizedLandmark[][]> {
    const landmarksByFrame: NormalizedLandmark[][] = [];
    const model = new Pose();
    const image = new Image();

    model.setOptions(options);
    model.onResults(({ poseLandmarks = [] }) => {
        landmarksByFrame.push(poseLandmarks);
    });

    for (const [frameIndex, frameUrl] of frameUrls.entries()) {
        image.src = frameUrl;
        await image.decode();
        // Without a timestamp the tracker uses the clock, and results differ between runs.
        await model.send({ image }, frameIndex * intervalMs);
    }

    return landmarksByFrame;
}

function convertLandmarks(landmarks: NormalizedLandmark[]): Joints {
    if (landmarks.length === 0) {
        return {};
    }

    return Object.fromEntries(
        JOINT_NAMES.map((jointName, jointIndex) => {
            const { x, y, visibility = 0 } = landmarks[LANDMARK_INDICES[jointIndex]];

            return [jointName, { x, y, c: visibility }];
        }),
    );
}

function extractFrames(videoPath: string, outputDirectory: string): void {
    // The default rounding picks the frame 33 ms after each sample time.
    const options = `-v error -vf fps=${SAMPLE_FPS}:start_time=0:round=up -q:v 2`.split(' ');

    execFileSync('ffmpeg', ['-i', videoPath, ...options, path.join(outputDirectory, '%04d.jpg')]);
}

/** Runs the full BlazePose model on a video at `SAMPLE_FPS`. */
export async function detectPoseFrames(browser: Browser, videoPath: string): Promise<PoseFrame[]> {
    const page = await browser.newPage();
    const frameDirectory = mkdtempSync(path.join(tmpdir(), 'lesson-frames-'));

    try {
        extractFrames(videoPath, frameDirectory);
        await page.route('**', (route, request) => {
            const fileName = path.basename(request.url());
            const directory = fileName.endsWith('.jpg') ? frameDirectory : MODEL_DIRECTORY;

            return route.fulfill({ path: path.join(directory, fileName) });
        });
        await page.route(PAGE_URL, (route) =>
            route.fulfill({ contentType: 'text/html', body: '<script src="pose.js"></script>' }),
        );
        await page.goto(PAGE_URL);

        const landmarksByFrame = await page.evaluate(detectLandmarks, {
            frameUrls: readdirSync(frameDirectory).sort(),
            intervalMs: SAMPLE_INTERVAL_MS,
            options: MODEL_OPTIONS,
        });

        return landmarksByFrame.map((landmarks, frameIndex) => ({
            tMs: frameIndex * SAMPLE_INTERVAL_MS,
            joints: convertLandmarks(landmarks),
        }));
    } finally {
        rmSync(frameDirectory, { recursive: true });
        await page.close();
    }
}
