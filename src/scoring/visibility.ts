import { type PoseTrack, VALUES_PER_FRAME, VALUES_PER_JOINT } from './pose-track';

const MIN_JOINT_CONFIDENCE = 0.3;

const MAX_EMPTY_FRAME_RATIO = 0.8;

/** Detectors guess joints outside the frame, often with high confidence; those count as missing. */
export function isJointVisible(x: number, y: number, c: number): boolean {
    'worklet';

    return c >= MIN_JOINT_CONFIDENCE && x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

function isFrameEmpty({ values }: PoseTrack, frameIndex: number): boolean {
    const startIndex = frameIndex * VALUES_PER_FRAME;

    for (let index = startIndex; index < startIndex + VALUES_PER_FRAME; index += VALUES_PER_JOINT) {
        if (isJointVisible(values[index], values[index + 1], values[index + 2])) {
            return false;
        }
    }

    return true;
}

/** False when more than 80% of the frames have no visible joint. */
export function hasPerson(track: PoseTrack): boolean {
    let emptyFrameCount = 0;

    for (let frameIndex = 0; frameIndex < track.frameCount; frameIndex++) {
        if (isFrameEmpty(track, frameIndex)) {
            emptyFrameCount++;
        }
    }

    return emptyFrameCount / track.frameCount <= MAX_EMPTY_FRAME_RATIO;
}
