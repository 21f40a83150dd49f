import { poseBothArms } from './arm-move';
import { FOREARM_UP, HIGH_V, LOW_OPEN, ON_HIP, OVERHEAD, SIDE, SIDE_PALM_UP } from './arm-poses';
import { WIDE_X } from './stances';
import { createArmPose } from '../rig/arm-pose';
import { alternateSides, type Move, setTransitionBeats } from '../rig/move';

const STRETCH_BEATS = 2;
const ARCHED_OVERHEAD = createArmPose([166, 10], [-152, 8], { palmDeg: 20 });

/** Steps the feet apart, circles the arms up to a full reach and lowers them. */
export const FULL_REACH: Move = {
    beatCount: 8,
    keyframes: [
        { beat: 0, leftFoot: { x: WIDE_X }, torso: { x: 0.1, y: -0.02 } },
        {
            beat: 1,
            rightFoot: { x: -WIDE_X },
            torso: { x: 0.02, y: -0.05 },
            ...poseBothArms(LOW_OPEN),
        },
        { beat: 2, ...poseBothArms(SIDE_PALM_UP) },
        {
            beat: 3.5,
            transitionBeats: STRETCH_BEATS,
            torso: { chestPitchDeg: -8, headPitchDeg: -14 },
            ...poseBothArms(OVERHEAD),
        },
        { beat: 6.2, transitionBeats: 1.2, ...poseBothArms(SIDE) },
        { beat: 7.5, transitionBeats: STRETCH_BEATS, torso: {}, ...poseBothArms(ON_HIP) },
    ],
};

/** The left arm arches over the head; the bend deepens once, then releases. */
export const SIDE_BEND = setTransitionBeats(STRETCH_BEATS, {
    beatCount: 8,
    keyframes: [
        { beat: 0.8, torso: {}, leftArm: SIDE_PALM_UP, rightArm: ON_HIP },
        {
            beat: 2.6,
            torso: { x: 0.05, hipRollDeg: 5, chestRollDeg: 26, headRollDeg: 10 },
            leftArm: ARCHED_OVERHEAD,
        },
        {
            beat: 5,
            torso: { x: 0.08, hipRollDeg: 8, chestRollDeg: 35, headRollDeg: 14 },
            leftArm: ARCHED_OVERHEAD,
        },
        { beat: 6.7, torso: {}, leftArm: SIDE },
        { beat: 7.8, ...poseBothArms(ON_HIP) },
    ],
});

/** Bends one knee and reaches over it with the opposite arm, in line with the straight leg. */
export const LUNGE_AND_REACH = alternateSides(
    setTransitionBeats(1.6, {
        beatCount: 4,
        keyframes: [
            {
                beat: 1.6,
                torso: { x: 0.15, y: -0.09, hipRollDeg: -8, chestRollDeg: -22, headRollDeg: -6 },
                leftArm: ON_HIP,
                rightArm: OVERHEAD,
            },
            {
                beat: 3.8,
                transitionBeats: 1.3,
                torso: { y: -0.03 },
                rightArm: ON_HIP,
            },
        ],
    }),
);

/** Draws the elbows back to open the chest, then reaches wide. */
export const CHEST_OPENER = setTransitionBeats(STRETCH_BEATS, {
    beatCount: 8,
    keyframes: [
        {
            beat: 2,
            torso: { y: -0.1, chestPitchDeg: -12, headPitchDeg: -8 },
            ...poseBothArms(FOREARM_UP),
        },
        { beat: 5, torso: { chestPitchDeg: -8, headPitchDeg: -12 }, ...poseBothArms(HIGH_V) },
    ],
});
