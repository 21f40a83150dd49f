import { MathUtils } from 'three';

import { type ArmPose, blendPoses, type BodyPose, mapChannels, type TorsoPose } from './body-pose';
import { type Choreography, FINAL_POSE_BEATS } from './choreography';
import { sampleSpring } from './curve';
import { createBodyTracks, type Track } from './tracks';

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

function sampleTrack<Channel extends string>(
    track: Track<Channel>,
    beat: number,
): Record<Channel, number> {
    return mapChannels(track, (curve) => curve(beat));
}

/** The chest trails the pelvis, and the head trails the chest. */
function sampleTorso(track: Track<keyof TorsoPose>, beat: number): TorsoPose {
    const torso = sampleTrack(track, beat);
    const chestBeat = beat - CHEST_DELAY_BEATS;
    const headBeat = beat - HEAD_DELAY_BEATS;
    const breathDeg = BREATH_PITCH_DEG * computePulse(beat / BREATH_PERIOD_BEATS);

    return {
        ...torso,
        chestPitchDeg: sampleSpring(track.chestPitchDeg, chestBeat) - breathDeg,
        chestRollDeg: sampleSpring(track.chestRollDeg, chestBeat),
        chestYawDeg: sampleSpring(track.chestYawDeg, chestBeat),
        headPitchDeg: torso.headPitchDeg + HEAD_LEAN_RATIO * sampleSpring(track.leanDeg, headBeat),
        headRollDeg:
            torso.headRollDeg + HEAD_TURN_RATIO * sampleSpring(track.chestRollDeg, headBeat),
        headYawDeg: torso.headYawDeg + HEAD_TURN_RATIO * sampleSpring(track.chestYawDeg, headBeat),
    };
}

/** The elbow leads and the hand trails, except when the hand is in contact. */
function sampleArm(track: Track<keyof ArmPose>, beat: number): ArmPose {
    const keyedPose = sampleTrack(track, beat);
    const springPose = {
        ...keyedPose,
        upperArmOutDeg: sampleSpring(track.upperArmOutDeg, beat - UPPER_ARM_DELAY_BEATS),
        upperArmUpDeg: sampleSpring(track.upperArmUpDeg, beat - UPPER_ARM_DELAY_BEATS),
        forearmOutDeg: sampleSpring(track.forearmOutDeg, beat - FOREARM_DELAY_BEATS),
        forearmUpDeg: sampleSpring(track.forearmUpDeg, beat - FOREARM_DELAY_BEATS),
        handOutDeg: sampleSpring(track.handOutDeg, beat - HAND_DELAY_BEATS),
        handUpDeg: sampleSpring(track.handUpDeg, beat - HAND_DELAY_BEATS),
    };

    return blendPoses(springPose, keyedPose, keyedPose.contactWeight);
}

function addBounce(torso: TorsoPose, beat: number, depth: number): TorsoPose {
    const chestNod = depth * (computePulse(beat - BOUNCE_DELAY_BEATS.chest) - 1);
    const headNod = depth * (computePulse(beat - BOUNCE_DELAY_BEATS.head) - 0.5);

    return {
        ...torso,
        y: torso.y - depth * computePulse(beat - BOUNCE_DELAY_BEATS.pelvis),
        chestPitchDeg: torso.chestPitchDeg + CHEST_NOD_DEG_PER_METRE * chestNod,
        headPitchDeg: torso.headPitchDeg + HEAD_NOD_DEG_PER_METRE * headNod,
    };
}

/** Interpolates the routine and adds its secondary motion: springs, breathing and the bounce. */
export function createBodySampler({
    routine,
    bounceDepth,
}: Pick<Choreography, 'routine' | 'bounceDepth'>): (beat: number) => BodyPose {
    const tracks = createBodyTracks(routine);
    const finalPoseBeat = routine.beatCount - FINAL_POSE_BEATS;

    return (beat) => {
        const bounceWeight = 1 - MathUtils.smoothstep(beat, finalPoseBeat, finalPoseBeat + 1);

        return {
            torso: addBounce(sampleTorso(tracks.torso, beat), beat, bounceDepth * bounceWeight),
            leftFoot: sampleTrack(tracks.leftFoot, beat),
            rightFoot: sampleTrack(tracks.rightFoot, beat),
            leftArm: sampleArm(tracks.leftArm, beat),
            rightArm: sampleArm(tracks.rightArm, beat),
        };
    };
}
