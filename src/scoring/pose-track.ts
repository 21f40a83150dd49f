export const SAMPLE_FPS = 10;
export const SAMPLE_INTERVAL_MS = 1000 / SAMPLE_FPS;

/** Left and right are the person's own. The order is part of the stored track format. */
export const JOINT_NAMES = [
    'nose',
    'leftShoulder',
    'rightShoulder',
    'leftElbow',
    'rightElbow',
    'leftWrist',
    'rightWrist',
    'leftHip',
    'rightHip',
    'leftKnee',
    'rightKnee',
    'leftAnkle',
    'rightAnkle',
] as const;

export type JointName = (typeof JOINT_NAMES)[number];

/** `x` and `y` are fractions of the displayed frame, origin top left; `c` is confidence, 0–1. */
export interface Joint {
    x: number;
    y: number;
    c: number;
}

export type Joints = Partial<Record<JointName, Joint>>;

export const VALUES_PER_JOINT = 3;
export const VALUES_PER_FRAME = JOINT_NAMES.length * VALUES_PER_JOINT;

/** Displayed size in pixels, after rotation, and duration of a video. */
export interface VideoDimensions {
    width: number;
    height: number;
    durationMs: number;
}

/** The poses of one video. Frame `index` was sampled at `index * SAMPLE_INTERVAL_MS`. */
export interface PoseTrack extends VideoDimensions {
    frameCount: number;
    /** x, y and c of each joint of each frame. A joint that was not detected has c = 0. */
    values: Float32Array;
}

/** Returns the number of frames sampled before `durationMs`. */
export function getFrameCount(durationMs: number): number {
    return Math.ceil(durationMs / SAMPLE_INTERVAL_MS);
}

/** Creates a track in which no frame has a person. */
export function createPoseTrack({ width, height, durationMs }: VideoDimensions): PoseTrack {
    const frameCount = getFrameCount(durationMs);
    const values = new Float32Array(frameCount * VALUES_PER_FRAME);

    return { width, height, durationMs, frameCount, values };
}

export function setFrameJoints(track: PoseTrack, frameIndex: number, joints: Joints): void {
    JOINT_NAMES.forEach((jointName, jointIndex) => {
        const { x, y, c } = joints[jointName] ?? { x: 0, y: 0, c: 0 };

        track.values.set([x, y, c], frameIndex * VALUES_PER_FRAME + jointIndex * VALUES_PER_JOINT);
    });
}

/** Returns the joints as detected, including those with low confidence or outside the frame. */
export function getFrameJoints(track: PoseTrack, frameIndex: number): Joints {
    const joints: Joints = {};

    JOINT_NAMES.forEach((jointName, jointIndex) => {
        const valueIndex = frameIndex * VALUES_PER_FRAME + jointIndex * VALUES_PER_JOINT;
        const [x, y, c] = track.values.subarray(valueIndex, valueIndex + VALUES_PER_JOINT);

        if (c > 0) {
            joints[jointName] = { x, y, c };
        }
    });

    return joints;
}
