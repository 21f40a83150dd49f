import { MathUtils, type Vector3 } from 'three';

import { computeBindFingertip } from '../../rig/bind-pose';
import { createBodySampler } from '../../rig/body-sampler';
import { createCamera, projectToFrame } from '../../rig/camera';
import { type Choreography, convertMsToBeats } from '../../rig/choreography';
import { transformBindPoint } from '../../rig/kinematics';
import { type Side, SIDES, TOE_HEIGHT_M } from '../../rig/skeleton';
import { type BodyBones, solveBody } from '../../rig/solve-body';

const FRAME_INTERVAL_MS = 1000 / 30;
const FLOOR_CONTACT_TOLERANCE_M = 0.0002;
/** A pose detector's elbow error grows sharply when a segment projects shorter than this. */
const MIN_PROJECTED_LENGTH_RATIO = 0.6;

const CAMERA = createCamera();

export interface MotionFrame {
    beat: number;
    bones: BodyBones;
    previousBones: BodyBones;
}

/** Every frame of the 30 fps video after the first. */
export function sampleMotionFrames(choreography: Choreography): MotionFrame[] {
    const sampleBody = createBodySampler(choreography);
    const frameBeats = convertMsToBeats(FRAME_INTERVAL_MS, choreography.tempoBpm);
    const frames: MotionFrame[] = [];
    let previousBones = solveBody(sampleBody(0));

    for (let beat = frameBeats; beat < choreography.totalBeats; beat += frameBeats) {
        const bones = solveBody(sampleBody(beat));

        frames.push({ beat, bones, previousBones });
        previousBones = bones;
    }

    return frames;
}

/** Distance that the ball of a foot moved while it stayed on the floor. */
export function measureFootSlipM({ bones, previousBones }: MotionFrame): number {
    const slipsM = SIDES.map((side) => {
        const start = previousBones[`${side}Toe`].position;
        const end = bones[`${side}Toe`].position;
        const isPlanted = Math.max(start.y, end.y) < TOE_HEIGHT_M + FLOOR_CONTACT_TOLERANCE_M;

        return isPlanted ? start.distanceTo(end) : 0;
    });

    return Math.max(...slipsM);
}

function computeFingertipPosition(side: Side, bones: BodyBones): Vector3 {
    return transformBindPoint(computeBindFingertip(side), `${side}Hand`, bones[`${side}Hand`]);
}

/** Least distance from a joint or fingertip to an edge, as a fraction of the frame. */
export function measureFrameMargin({ bones }: MotionFrame): number {
    const points = [
        ...Object.values(bones).map(({ position }) => position),
        ...SIDES.map((side) => computeFingertipPosition(side, bones)),
    ].map((position) => projectToFrame(position, CAMERA));

    return Math.min(...points.map(({ x, y }) => Math.min(x, 1 - x, y, 1 - y)));
}

/** Largest rotation of a bone since the previous frame. */
export function measureRotationDeg({ bones, previousBones }: MotionFrame): number {
    const previousTransforms = Object.values(previousBones);
    const anglesRad = Object.values(bones).map(({ rotation }, boneIndex) =>
        rotation.angleTo(previousTransforms[boneIndex].rotation),
    );

    return MathUtils.radToDeg(Math.max(...anglesRad));
}

/** Fraction of the upper arms and forearms in `frames` that point nearly along the view axis. */
export function measureForeshortenedFraction(frames: MotionFrame[]): number {
    const segments = frames.flatMap(({ bones }) =>
        SIDES.flatMap((side) => [
            bones[`${side}Forearm`].position.clone().sub(bones[`${side}UpperArm`].position),
            bones[`${side}Hand`].position.clone().sub(bones[`${side}Forearm`].position),
        ]),
    );
    const foreshortenedSegments = segments.filter(
        (segment) =>
            Math.hypot(segment.x, segment.y) < MIN_PROJECTED_LENGTH_RATIO * segment.length(),
    );

    return foreshortenedSegments.length / segments.length;
}
