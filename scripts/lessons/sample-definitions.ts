import { CHOREOGRAPHIES } from './choreographies';
import { DISCO_POINTS_LESSON } from './choreographies/disco-points';
import { STEP_TOUCH_LESSON } from './choreographies/step-touch';
import { computeVideoDurationMs } from './output/duration';
import type { VideoFormat } from './output/video-encoder';
import type { Choreography } from './rig/choreography';
import type { DroppedArm, LearnerFaults } from './rig/learner-faults';
import { createPoseSampler } from './rig/pose-sampler';
import type { PoseSampler, Side } from './rig/skeleton';

const CAMERA_FORMAT: VideoFormat = { width: 270, height: 480, fps: 15, crf: 35 };
const PORTRAIT_FORMAT: VideoFormat = { width: 540, height: 960, fps: 30, crf: 30 };
const LANDSCAPE_FORMAT: VideoFormat = { width: 854, height: 480, fps: 15, crf: 33 };
const DROPPED_ARM_DURATION_MS = 1000;
const DISCO_DELAY_MS = 300;
const APPROACH_DURATION_MS = 3600;

export interface SampleDefinition {
    id: string;
    title: string;
    /** The lesson for which the fake camera returns the sample; null offers it in the fake library. */
    lessonId: string | null;
    format: VideoFormat;
    durationMs: number;
    /** Null for an empty room. */
    samplePose: PoseSampler | null;
}

function createDroppedArm(side: Side, centerMs: number): DroppedArm {
    const startMs = centerMs - DROPPED_ARM_DURATION_MS / 2;

    return { side, startMs, endMs: startMs + DROPPED_ARM_DURATION_MS };
}

/** Assigned to the lessons in turn. */
const CAMERA_FAULTS: LearnerFaults[] = [
    {
        delayMs: 200,
        timingDriftMs: 190,
        amplitude: 0.74,
        droppedArms: [createDroppedArm('right', 19_000)],
    },
    { delayMs: 300, timingDriftMs: 260, amplitude: 0.6, isMirrored: true },
    {
        delayMs: 100,
        timingDriftMs: 60,
        amplitude: 0.9,
        droppedArms: [createDroppedArm('left', 8000)],
    },
    { delayMs: 400, timingDriftMs: 220, amplitude: 0.7, isMirrored: true },
    {
        delayMs: -200,
        timingDriftMs: 130,
        amplitude: 0.8,
        droppedArms: [createDroppedArm('left', 12_000)],
    },
    { delayMs: 300, timingDriftMs: 180, amplitude: 0.55 },
];

function defineCameraSample(choreography: Choreography, lessonIndex: number): SampleDefinition {
    return {
        id: `${choreography.id}-camera`,
        title: choreography.title,
        lessonId: choreography.id,
        format: CAMERA_FORMAT,
        durationMs: computeVideoDurationMs(choreography),
        samplePose: createPoseSampler(
            choreography,
            CAMERA_FAULTS[lessonIndex % CAMERA_FAULTS.length],
        ),
    };
}

export const SAMPLE_DEFINITIONS: SampleDefinition[] = [
    {
        id: 'disco-points-take',
        title: 'Disco points at home',
        lessonId: null,
        format: PORTRAIT_FORMAT,
        durationMs: computeVideoDurationMs(DISCO_POINTS_LESSON) + APPROACH_DURATION_MS,
        samplePose: createPoseSampler(DISCO_POINTS_LESSON, {
            delayMs: DISCO_DELAY_MS,
            timingDriftMs: 90,
            amplitude: 0.84,
            isMirrored: true,
            droppedArms: [createDroppedArm('left', 12_000 + DISCO_DELAY_MS)],
            approachStartMs: computeVideoDurationMs(DISCO_POINTS_LESSON),
        }),
    },
    {
        id: 'step-touch-landscape',
        title: 'Step touch in landscape',
        lessonId: null,
        format: LANDSCAPE_FORMAT,
        durationMs: computeVideoDurationMs(STEP_TOUCH_LESSON),
        samplePose: createPoseSampler(STEP_TOUCH_LESSON, {
            delayMs: 500,
            timingDriftMs: 80,
            amplitude: 0.8,
        }),
    },
    {
        id: 'empty-room',
        title: 'Empty room',
        lessonId: null,
        format: PORTRAIT_FORMAT,
        durationMs: 6000,
        samplePose: null,
    },
    ...CHOREOGRAPHIES.map(defineCameraSample),
];
