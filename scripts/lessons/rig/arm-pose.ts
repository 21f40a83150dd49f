import { MathUtils, Vector2, Vector3, type Vector3Tuple } from 'three';

import { BIND_POSITIONS } from './bind-pose';
import type { ArmPose } from './body-pose';
import { solveMiddleJoint } from './kinematics';
import { FOREARM_LENGTH_M, UPPER_ARM_LENGTH_M } from './skeleton';

// An arm segment's direction is stored as a swing away from straight ahead, split into an outward
// and an upward angle. These coordinates have no wrap-around, and interpolating them carries the
// arm in front of the body, so any two poses can follow each other. Vectors describe the left arm.

export const FORWARD = new Vector3(0, 0, 1);

/** Abduction is in the frontal plane: 0 down, 90 outwards, 180 up, -90 across the body. */
type SegmentAngles = [abductionDeg: number, forwardTiltDeg: number];

interface HandOptions {
    /** Defaults to the direction of the forearm. */
    hand?: SegmentAngles;
    palmDeg?: number;
}

interface ContactOptions extends HandOptions {
    /** Bind-pose position of the left wrist. */
    wrist: Vector3Tuple;
    elbowDirection: Vector3Tuple;
}

function convertAnglesToDirection([abductionDeg, forwardTiltDeg]: SegmentAngles): Vector3 {
    const abductionRad = MathUtils.degToRad(abductionDeg);
    const tiltRad = MathUtils.degToRad(forwardTiltDeg);

    return new Vector3(Math.sin(abductionRad), -Math.cos(abductionRad), 0)
        .multiplyScalar(Math.cos(tiltRad))
        .setZ(Math.sin(tiltRad));
}

function convertDirectionToSwing(direction: Vector3): Vector2 {
    const swingDeg = MathUtils.radToDeg(direction.angleTo(FORWARD));

    return new Vector2(direction.x, direction.y).setLength(swingDeg);
}

export function convertSwingToDirection(outDeg: number, upDeg: number): Vector3 {
    const swingRad = MathUtils.degToRad(Math.hypot(outDeg, upDeg));

    return new Vector3(outDeg, upDeg, 0).setLength(Math.sin(swingRad)).setZ(Math.cos(swingRad));
}

/** Angle of the upper arm from hanging (0) to overhead (180). */
export function computeElevationDeg({ upperArmOutDeg, upperArmUpDeg }: ArmPose): number {
    return MathUtils.radToDeg(Math.acos(-convertSwingToDirection(upperArmOutDeg, upperArmUpDeg).y));
}

function createPoseFromDirections(
    upperArm: Vector3,
    forearm: Vector3,
    { hand, palmDeg = 0 }: HandOptions,
): ArmPose {
    const upperArmSwing = convertDirectionToSwing(upperArm);
    const forearmSwing = convertDirectionToSwing(forearm);
    const handSwing = convertDirectionToSwing(hand ? convertAnglesToDirection(hand) : forearm);

    return {
        upperArmOutDeg: upperArmSwing.x,
        upperArmUpDeg: upperArmSwing.y,
        forearmOutDeg: forearmSwing.x,
        forearmUpDeg: forearmSwing.y,
        handOutDeg: handSwing.x,
        handUpDeg: handSwing.y,
        palmDeg,
        contactWeight: 0,
        hipWeight: 0,
    };
}

export function createArmPose(
    upperArm: SegmentAngles,
    forearm: SegmentAngles,
    handOptions: HandOptions = {},
): ArmPose {
    return createPoseFromDirections(
        convertAnglesToDirection(upperArm),
        convertAnglesToDirection(forearm),
        handOptions,
    );
}

/** Creates a pose that puts the wrist at an exact position, as in a clap. */
export function createContactPose({
    wrist,
    elbowDirection,
    ...handOptions
}: ContactOptions): ArmPose {
    const shoulder = BIND_POSITIONS.leftUpperArm;
    const target = new Vector3(...wrist);
    const elbow = solveMiddleJoint({
        root: shoulder,
        target,
        pole: new Vector3(...elbowDirection),
        upperLength: UPPER_ARM_LENGTH_M,
        lowerLength: FOREARM_LENGTH_M,
    });
    const upperArm = elbow.clone().sub(shoulder);
    const forearm = target.clone().sub(elbow);

    return { ...createPoseFromDirections(upperArm, forearm, handOptions), contactWeight: 1 };
}

/** `mapPelvisPoint` moves a bind-pose point on the pelvis to its position in chest space. */
export function createHandOnHipPose(mapPelvisPoint: (bindPoint: Vector3) => Vector3): ArmPose {
    const wrist = mapPelvisPoint(new Vector3(0.215, 1.1, 0.005));
    const fingertip = mapPelvisPoint(new Vector3(0.104, 1.041, 0.1));
    const handSwing = convertDirectionToSwing(fingertip.sub(wrist));
    const pose = createContactPose({
        wrist: wrist.toArray(),
        elbowDirection: [1, 0, -0.25],
        palmDeg: 30,
    });

    return { ...pose, handOutDeg: handSwing.x, handUpDeg: handSwing.y, hipWeight: 1 };
}

export const ON_HIP = createHandOnHipPose((bindPoint) => bindPoint);

export const RELAXED = createArmPose([14, 2], [11, 16], { palmDeg: 25 });
