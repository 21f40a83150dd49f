import { type ArmPose, type FootPose, type TorsoPose, UPRIGHT_TORSO } from './body-pose';

/** Omitted values are those of `FLAT_FOOT`. */
export type FootPlacement = Partial<FootPose> & Pick<FootPose, 'x'>;

/** Omitted values are those of `UPRIGHT_TORSO`. */
export type Posture = Partial<TorsoPose>;

/** Targets for some body parts. An omitted part is interpolated between its own keyframes. */
export interface KeyPose {
    torso?: Posture;
    leftFoot?: FootPlacement;
    rightFoot?: FootPlacement;
    leftArm?: ArmPose;
    rightArm?: ArmPose;
    /** Longest duration of the movement into this pose; until then the parts hold. Default: 1. */
    transitionBeats?: number;
}

export interface Keyframe extends KeyPose {
    /** Arrival time. Beat 0 is count 1; a negative beat is a preparation in the previous move. */
    beat: number;
}

export interface Move {
    beatCount: number;
    keyframes: Keyframe[];
}

export function mirrorPosture(posture: Posture): Posture {
    const torso = { ...UPRIGHT_TORSO, ...posture };

    return {
        ...torso,
        x: -torso.x,
        hipRollDeg: -torso.hipRollDeg,
        hipYawDeg: -torso.hipYawDeg,
        chestRollDeg: -torso.chestRollDeg,
        chestYawDeg: -torso.chestYawDeg,
        headRollDeg: -torso.headRollDeg,
        headYawDeg: -torso.headYawDeg,
    };
}

export function mirrorKeyframe(keyframe: Keyframe): Keyframe {
    const { torso, leftFoot, rightFoot, leftArm, rightArm } = keyframe;

    return {
        ...keyframe,
        torso: torso && mirrorPosture(torso),
        leftFoot: rightFoot && { ...rightFoot, x: -rightFoot.x },
        rightFoot: leftFoot && { ...leftFoot, x: -leftFoot.x },
        leftArm: rightArm,
        rightArm: leftArm,
    };
}

export function mirrorMove({ beatCount, keyframes }: Move): Move {
    return { beatCount, keyframes: keyframes.map(mirrorKeyframe) };
}

export function concatMoves(...moves: Move[]): Move {
    const keyframes: Keyframe[] = [];
    let beatCount = 0;

    for (const move of moves) {
        for (const keyframe of move.keyframes) {
            keyframes.push({ ...keyframe, beat: beatCount + keyframe.beat });
        }

        beatCount += move.beatCount;
    }

    return { beatCount, keyframes };
}

export function repeatMove(move: Move, repeatCount: number): Move {
    return concatMoves(...Array.from({ length: repeatCount }, () => move));
}

/** `move`, then its mirror image. */
export function alternateSides(move: Move): Move {
    return concatMoves(move, mirrorMove(move));
}

/** Sets `transitionBeats` on the keyframes that have none: short for hits, long for slow flows. */
export function setTransitionBeats(transitionBeats: number, { beatCount, keyframes }: Move): Move {
    return {
        beatCount,
        keyframes: keyframes.map((keyframe) => ({ transitionBeats, ...keyframe })),
    };
}
