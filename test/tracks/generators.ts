import {
    createPoseTrack,
    DEGREES_PER_RADIAN,
    type Joint,
    type Joints,
    type PoseTrack,
    SAMPLE_INTERVAL_MS,
    setFrameJoints,
} from '@/scoring';

/** In lengths of the frame's shorter side; small enough to keep outstretched limbs in view. */
const TORSO_LENGTH = 0.2;
const CONFIDENCE = 0.95;

export interface DanceOptions {
    durationMs: number;
    /** Different seeds give unrelated choreographies. */
    seed?: number;
    width?: number;
    height?: number;
    /** Maps video time to choreography time, for a late start, another tempo or a repeated step. */
    getDanceTimeMs?: (tMs: number) => number;
}

/** Returns a value from -1 to 1 that depends only on the integer `keys`. */
export function hashToUnit(...keys: number[]): number {
    let hash = 0x9e3779b9;

    for (const key of keys) {
        hash = Math.imul(hash ^ key, 0x85ebca6b);
        hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
        hash ^= hash >>> 16;
    }

    return hash / 2 ** 31;
}

/** Eases between random keyframes; each channel has its own keyframe interval. */
function sampleChannel(seed: number, channel: number, tMs: number): number {
    const position = tMs / (450 + 23 * channel);
    const keyframeIndex = Math.floor(position);
    const fraction = (1 - Math.cos(Math.PI * (position - keyframeIndex))) / 2;
    const start = hashToUnit(seed, channel, keyframeIndex);

    return start + (hashToUnit(seed, channel, keyframeIndex + 1) - start) * fraction;
}

function createPose({ width, height }: PoseTrack, seed: number, tMs: number): Joints {
    const torsoLengthPx = TORSO_LENGTH * Math.min(width, height);
    const sample = (channel: number) => sampleChannel(seed, channel, tMs);
    const extendJoint = (start: Joint, directionDeg: number, length: number): Joint => ({
        x: start.x + (Math.sin(directionDeg / DEGREES_PER_RADIAN) * length * torsoLengthPx) / width,
        y:
            start.y +
            (Math.cos(directionDeg / DEGREES_PER_RADIAN) * length * torsoLengthPx) / height,
        c: CONFIDENCE,
    });
    const spineDeg = 10 * sample(0);
    const shoulderLineDeg = spineDeg + 8 * sample(1);
    const pelvis = extendJoint({ x: 0.5, y: 0.56, c: CONFIDENCE }, 90, 0.15 * sample(2));
    const neck = extendJoint(pelvis, spineDeg + 180, 1);
    const joints: Joints = { nose: extendJoint(neck, spineDeg + 180, 0.35) };

    for (const side of ['left', 'right'] as const) {
        // The dancer faces the camera, so their left is at screen right.
        const [sign, channel] = side === 'left' ? [1, 3] : [-1, 7];
        const upperArmDeg = sign * (70 + 60 * sample(channel));
        const forearmDeg = upperArmDeg + sign * (35 + 45 * sample(channel + 1));
        const thighDeg = sign * (16 + 16 * sample(channel + 2));
        const shinDeg = thighDeg - sign * (16 + 16 * sample(channel + 3));
        const shoulder = extendJoint(neck, shoulderLineDeg + sign * 90, 0.36);
        const elbow = extendJoint(shoulder, upperArmDeg, 0.56);
        const hip = extendJoint(pelvis, sign * 90, 0.2);
        const knee = extendJoint(hip, thighDeg, 0.82);

        joints[`${side}Shoulder`] = shoulder;
        joints[`${side}Elbow`] = elbow;
        joints[`${side}Wrist`] = extendJoint(elbow, forearmDeg, 0.5);
        joints[`${side}Hip`] = hip;
        joints[`${side}Knee`] = knee;
        joints[`${side}Ankle`] = extendJoint(knee, shinDeg, 0.8);
    }

    return joints;
}

/** Creates aperiodic full-body motion with every joint in view. */
export function createDanceTrack({
    durationMs,
    seed = 1,
    width = 720,
    height = 1280,
    getDanceTimeMs = (tMs) => tMs,
}: DanceOptions): PoseTrack {
    const track = createPoseTrack({ width, height, durationMs });

    for (let index = 0; index < track.frameCount; index++) {
        const danceTimeMs = getDanceTimeMs(index * SAMPLE_INTERVAL_MS);

        setFrameJoints(track, index, createPose(track, seed, danceTimeMs));
    }

    return track;
}

/** Holds the first pose of the dance with the same `seed`. */
export function createStillTrack(options: Omit<DanceOptions, 'getDanceTimeMs'>): PoseTrack {
    return createDanceTrack({ ...options, getDanceTimeMs: () => 0 });
}
