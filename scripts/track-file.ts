import { z } from 'zod';

import { createPoseTrackFromFrames, JOINT_NAMES, type PoseTrack } from '@/scoring';

import { readJsonFile } from './json-file';

/** Bounds the memory that a mistyped durationMs can allocate. */
const MAX_DURATION_MS = 60 * 60 * 1000;

const jointSchema = z
    .object({ x: z.number(), y: z.number(), c: z.number() })
    .nullish()
    .transform((joint) => joint ?? undefined);

/** Joints with other names, such as a detector's eyes and heels, are dropped. */
const jointsSchema = z
    .object(Object.fromEntries(JOINT_NAMES.map((jointName) => [jointName, jointSchema])))
    .nullable()
    .transform((joints) => joints ?? {});

const trackSchema = z.object({
    width: z.number().positive(),
    height: z.number().positive(),
    durationMs: z.number().nonnegative().max(MAX_DURATION_MS),
    sampleFps: z.number().positive().optional(),
    frames: z.array(z.object({ tMs: z.number(), joints: jointsSchema })),
});

/** Reads a track in the JSON format of docs/scoring.md. Throws a one-line error when it is invalid. */
export function readTrackFile(path: string): PoseTrack {
    return createPoseTrackFromFrames(readJsonFile(path, trackSchema));
}
