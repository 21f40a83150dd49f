import { MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

import { BIND_LEG_ABDUCTION_DEG, BIND_POSITIONS } from './bind-pose';
import type { FootPose } from './body-pose';
import { createRotation, solveMiddleJoint, transformBindPoint } from './kinematics';
import {
    type BoneTransform,
    SHIN_LENGTH_M,
    type Side,
    SIDE_SIGNS,
    THIGH_LENGTH_M,
    TOE_HEIGHT_M,
} from './skeleton';

/** Slightly short of a straight leg, at which the knee's velocity is unbounded. */
const MAX_LEG_REACH_M = (THIGH_LENGTH_M + SHIN_LENGTH_M) * 0.997;
/** Width of the softplus that eases the leg into `MAX_LEG_REACH_M`. */
const REACH_SOFTNESS_M = 0.005;
/** World z of the ball of a foot whose pose has z = 0. */
const BALL_ORIGIN_Z = 0.11;
const HEEL_TO_BALL_LENGTH_M = 0.145;
/** Range of `lift` over which a foot stops limiting the height of the pelvis. */
const SUPPORT_LIFT_RANGE_M = [0.05, 0.2] as const;
/** `lift` at which the toes have straightened after leaving the floor. */
const STRAIGHT_TOE_LIFT_M = 0.07;

type LegBones = Record<'thigh' | 'shin' | 'foot' | 'toe', BoneTransform>;

/** The foot pivots about its ball, so a planted ball stays fixed whatever the heel does. */
function computeFootTarget(side: Side, pose: FootPose): BoneTransform {
    const rotation = createRotation(pose.heelDeg, SIDE_SIGNS[side] * pose.turnoutDeg, 0);
    const toeRaise =
        HEEL_TO_BALL_LENGTH_M * Math.sin(MathUtils.degToRad(Math.max(0, -pose.heelDeg)));
    const ball = new Vector3(pose.x, TOE_HEIGHT_M + pose.lift + toeRaise, BALL_ORIGIN_Z + pose.z);
    const toe = { position: ball, rotation };

    return {
        position: transformBindPoint(BIND_POSITIONS[`${side}Foot`], `${side}Toe`, toe),
        rotation,
    };
}

function computeHipPosition(side: Side, pelvis: BoneTransform): Vector3 {
    return transformBindPoint(BIND_POSITIONS[`${side}Thigh`], 'pelvis', pelvis);
}

/** Tilts upwards as the leg rises towards it, so that it is never parallel to a kicking leg. */
function computeKneePole(kneeYawDeg: number, hipToAnkle: Vector3): Vector3 {
    const kneeYawRad = MathUtils.degToRad(kneeYawDeg);
    const pole = new Vector3(Math.sin(kneeYawRad), 0, Math.cos(kneeYawRad));

    return pole.setY(Math.max(0, pole.dot(hipToAnkle) / hipToAnkle.length()));
}

function computeSegmentRotation(
    side: Side,
    start: Vector3,
    end: Vector3,
    hingeAxis: Vector3,
): Quaternion {
    const upAxis = start.clone().sub(end).normalize();
    const basis = new Matrix4().makeBasis(hingeAxis, upAxis, hingeAxis.clone().cross(upAxis));

    return new Quaternion()
        .setFromRotationMatrix(basis)
        .multiply(createRotation(0, 0, -SIDE_SIGNS[side] * BIND_LEG_ABDUCTION_DEG));
}

/** Distance by which `pelvis` must descend for the leg to reach a foot on or near the floor. */
export function computePelvisDrop(side: Side, pose: FootPose, pelvis: BoneTransform): number {
    const { x, y, z } = computeHipPosition(side, pelvis).sub(
        computeFootTarget(side, pose).position,
    );
    const excessHeight = y - Math.sqrt(Math.max(0, MAX_LEG_REACH_M ** 2 - x ** 2 - z ** 2));
    const supportWeight = 1 - MathUtils.smoothstep(pose.lift, ...SUPPORT_LIFT_RANGE_M);

    return supportWeight * REACH_SOFTNESS_M * Math.log1p(Math.exp(excessHeight / REACH_SOFTNESS_M));
}

/** A raised foot that is out of reach gives a straight leg that points at it. */
export function solveLeg(side: Side, pose: FootPose, pelvis: BoneTransform): LegBones {
    const sign = SIDE_SIGNS[side];
    const target = computeFootTarget(side, pose);
    const hip = computeHipPosition(side, pelvis);
    const hipToAnkle = target.position.clone().sub(hip).clampLength(0, MAX_LEG_REACH_M);
    const ankle = hip.clone().add(hipToAnkle);

    const pole = computeKneePole(sign * (pose.turnoutDeg + pose.kneeDeg), hipToAnkle);
    const hingeAxis = pole.clone().cross(hipToAnkle).normalize();
    const knee = solveMiddleJoint({
        root: hip,
        target: ankle,
        pole,
        upperLength: THIGH_LENGTH_M,
        lowerLength: SHIN_LENGTH_M,
    });

    const foot = { position: ankle, rotation: target.rotation };
    const toeWeight =
        pose.heelDeg < 0 ? 1 : MathUtils.smoothstep(pose.lift, 0, STRAIGHT_TOE_LIFT_M);

    return {
        thigh: { position: hip, rotation: computeSegmentRotation(side, hip, knee, hingeAxis) },
        shin: { position: knee, rotation: computeSegmentRotation(side, knee, ankle, hingeAxis) },
        foot,
        toe: {
            position: transformBindPoint(BIND_POSITIONS[`${side}Toe`], `${side}Foot`, foot),
            rotation: createRotation(pose.heelDeg * toeWeight, sign * pose.turnoutDeg, 0),
        },
    };
}
