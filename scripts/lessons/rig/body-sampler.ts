import { MathUtils } from 'three';

import { createBodyCurves, type PartCurves } from './body-curves';
import { type ArmPose, blendPoses, type BodyPose, mapChannels, type TorsoPose } from './body-pose';
import { type Choreography, FINAL_POSE_BEATS } from './choreography';
import { sampleSpring } from './curve';

const CHEST_DELAY_BEATS = 0.08;
const HEAD_DELAY_BEATS = 0.16;
const UPPER_ARM_DELAY_BEATS = -0.04;
const FOREARM_DELAY_BEATS = 0.03;
const HAND_DELAY_BEATS = 0.08;

/** Fractions of the torso's rotation that the head follows. */
const HEAD_LEAN_RATIO = 0.15;
const HEAD_TURN_RATIO = 0.5;

/** The bounce travels up the body: each part reaches its lowest point this long after the beat. */
const BOUNCE_DELAY_BEATS = { pelvis: 0.08, chest: 0.18, head: 0.26 };
const CHEST_NOD_DEG_PER_METRE = 125;
const HEAD_NOD_DEG_PER_METRE = 165;

/** Keeps a held pose from looking frozen. */
const BREATH_PERIOD_BEATS = 4;
const BREATH_PITCH_DEG = 2.5;

/** 1 at every whole `phase` and 0 halfway between. */
function computePulse(phase: number): number {
    return (1 + Math.cos(2 * Math.PI * phase)) / 2;
}

function sampleCurves<Channel extends string>(
    curves: PartCurves<Channel>,
    beat: number,
): Record<Channel, number> {
    return mapChannels(curves, (curve) => curve(beat));
}

/** The chest trails the pelvis, and the head trails the chest. */
function sampleTorso(curves: PartCurves<keyof TorsoPose>, beat: number): TorsoPose {
    const torso = sampleCurves(curves, beat);
    const chestBeat = beat - CHEST_DELAY_BEATS;
    const headBeat = beat - HEAD_DELAY_BEATS;
    const breathDeg = BREATH_PITCH_DEG * computePulse(beat / BREATH_PERIOD_BEATS);

    return {
        ...torso,
        chestPitchDeg: sampleSpring(curves.chestPitchDeg, chestBeat) - breathDeg,
        chestRollDeg: sampleSpring(curves.chestRollDeg, chestBeat),
        chestYawDeg: sampleSpring(curves.chestYawDeg, chestBeat),
        headPitchDeg: torso.headPitchDeg + HEAD_LEAN_RATIO * sampleSpring(curves.leanDeg, headBeat),
        headRollDeg:
            torso.headRollDeg + HEAD_TURN_RATIO * sampleSpring(curves.chestRollDeg, headBeat),
        headYawDeg: torso.headYawDeg + HEAD_TURN_RATIO * sampleSpring(curves.chestYawDeg, headBeat),
    };
}

/** The elbow leads and the hand trails, except when the hand is in contact. */
function sampleArm(curves: PartCurves<keyof ArmPose>, beat: number): ArmPose {
    const keyedPose = sampleCurves(curves, beat);
    const springPose = {
        ...keyedPose,
        upperArmOutDeg: sampleSpring(curves.upperArmOutDeg, beat - UPPER_ARM_DELAY_BEATS),
        upperArmUpDeg: sampleSpring(curves.upperArmUpDeg, beat - UPPER_ARM_DELAY_BEATS),
        forearmOutDeg: sampleSpring(curves.forearmOutDeg, beat - FOREARM_DELAY_BEATS),
        forearmUpDeg: sampleSpring(curves.forearmUpDeg, beat - FOREARM_DELAY_BEATS),
        handOutDeg: sampleSpring(curves.handOutDeg, beat - HAND_DELAY_BEATS),
        handUpDeg: sampleSpring(curves.handUpDeg, beat - HAND_DELAY_BEATS),
    };

    return blendPoses(springPose, keyedPose, keyedPose.contactWeight);
}

function addBounce(torso: TorsoPose, beat: number, depthM: number): TorsoPose {
    const chestBounceM = depthM * (computePulse(beat - BOUNCE_DELAY_BEATS.chest) - 1);
    const headBounceM = depthM * (computePulse(beat - BOUNCE_DELAY_BEATS.head) - 0.5);

    return {
        ...torso,
        y: torso.y - depthM * computePulse(beat - BOUNCE_DELAY_BEATS.pelvis),
        chestPitchDeg: torso.chestPitchDeg + CHEST_NOD_DEG_PER_METRE * chestBounceM,
        headPitchDeg: torso.headPitchDeg + HEAD_NOD_DEG_PER_METRE * headBounceM,
    };
}

/** Interpolates the routine and adds its secondary motion: springs, breathing and the bounce. */
export function createBodySampler({
    routine,
    bounceDepthM,
}: Pick<Choreography, 'routine' | 'bounceDepthM'>): (beat: number) => BodyPose {
    const curves = createBodyCurves(routine);
    const finalPoseBeat = routine.beatCount - FINAL_POSE_BEATS;

    return (beat) => {
        const bounceWeight = 1 - MathUtils.smoothstep(beat, finalPoseBeat, finalPoseBeat + 1);

        return {
            torso: addBounce(sampleTorso(curves.torso, beat), beat, bounceDepthM * bounceWeight),
            leftFoot: sampleCurves(curves.leftFoot, beat),
            rightFoot: sampleCurves(curves.rightFoot, beat),
            leftArm: sampleArm(curves.leftArm, beat),
            rightArm: sampleArm(curves.rightArm, beat),
        };
    };
}
