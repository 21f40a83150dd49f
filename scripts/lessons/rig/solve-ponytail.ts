import { MathUtils, type Quaternion, type Vector3 } from 'three';

import { BIND_POSITIONS } from './bind-pose';
import { createRotation, transformBindPoint } from './kinematics';
import {
    type BoneName,
    type BoneTransform,
    PONYTAIL_BONE_NAMES,
    type PonytailBoneName,
} from './skeleton';

const SEGMENT_DELAY_BEATS = 0.07;
/** Interval over which the displacement of the head is measured. */
const DISPLACEMENT_WINDOW_BEATS = 0.2;
const LATERAL_SWING_DEG_PER_METRE = -130;
const VERTICAL_SWING_DEG_PER_METRE = 40;
const TWIST_DEG_PER_METRE = 260;
const MAX_SWING_DEG = 50;
/** At rest the ponytail hangs to one side, where the camera can see it. */
const REST_SWING_DEG = -5;
const REST_TWIST_DEG = 48;

type PonytailBones = Record<PonytailBoneName, BoneTransform>;

function computeSegmentRotation(
    segmentIndex: number,
    headRotation: Quaternion,
    { x, y }: Vector3,
): Quaternion {
    const swingDeg =
        segmentIndex * (x * LATERAL_SWING_DEG_PER_METRE + y * VERTICAL_SWING_DEG_PER_METRE);
    const rollDeg = REST_SWING_DEG + MathUtils.clamp(swingDeg, -MAX_SWING_DEG, MAX_SWING_DEG);

    return createRotation(0, 0, rollDeg)
        .multiply(headRotation)
        .multiply(createRotation(0, REST_TWIST_DEG + x * TWIST_DEG_PER_METRE, 0));
}

/** Each segment trails the head's movement by a longer delay; the first is fixed to the head. */
export function solvePonytail(
    sampleHead: (beat: number) => BoneTransform,
    beat: number,
): PonytailBones {
    const head = sampleHead(beat);
    const bones = {} as PonytailBones;
    let parentName: BoneName = 'head';
    let parent = head;

    for (const [segmentIndex, boneName] of PONYTAIL_BONE_NAMES.entries()) {
        const delayedBeat = beat - segmentIndex * SEGMENT_DELAY_BEATS;
        const displacement = sampleHead(delayedBeat).position.sub(
            sampleHead(delayedBeat - DISPLACEMENT_WINDOW_BEATS).position,
        );

        bones[boneName] = {
            position: transformBindPoint(BIND_POSITIONS[boneName], parentName, parent),
            rotation:
                segmentIndex === 0
                    ? head.rotation
                    : computeSegmentRotation(segmentIndex, head.rotation, displacement),
        };
        parentName = boneName;
        parent = bones[boneName];
    }

    return bones;
}
