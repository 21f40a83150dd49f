import { type BodyPose, FLAT_FOOT, type FootPose, mapChannels, UPRIGHT_TORSO } from './body-pose';
import { createCurve, type Curve } from './curve';
import { createElbowFoldKeys, createStepKeys, type PoseKey } from './inbetweens';
import type { Keyframe, Move } from './move';

const DEFAULT_TRANSITION_BEATS = 1;

/** One curve for each channel of a body part. */
export type PartCurves<Channel extends string> = Record<Channel, Curve>;

type BodyCurves = { [Part in keyof BodyPose]: Record<keyof BodyPose[Part], Curve> };

/** Returns the keys to insert between the start and the end of a transition. */
type InbetweenFactory<Pose> = (start: PoseKey<Pose>, end: PoseKey<Pose>) => PoseKey<Pose>[];

function createPartCurves<Channel extends string>(
    keyframes: Keyframe[],
    selectPose: (keyframe: Keyframe) => Record<Channel, number> | undefined,
    createInbetweens: InbetweenFactory<Record<Channel, number>> = () => [],
): PartCurves<Channel> {
    const keys: PoseKey<Record<Channel, number>>[] = [];

    for (const keyframe of keyframes) {
        const { beat, transitionBeats = DEFAULT_TRANSITION_BEATS } = keyframe;
        const pose = selectPose(keyframe);
        const previous = keys.at(-1);

        if (!pose) {
            continue;
        }

        if (previous?.beat === beat) {
            throw new Error(`Two keyframes set the same body part at beat ${beat}`);
        }

        if (previous) {
            const start = {
                beat: Math.max(previous.beat, beat - transitionBeats),
                pose: previous.pose,
            };
            const holdKeys = start.beat > previous.beat ? [start] : [];

            keys.push(...holdKeys, ...createInbetweens(start, { beat, pose }));
        }

        keys.push({ beat, pose });
    }

    return mapChannels(keys[0].pose, (_, channel) =>
        createCurve(keys.map(({ beat, pose }) => ({ beat, value: pose[channel] }))),
    );
}

function createFootCurves(
    keyframes: Keyframe[],
    part: 'leftFoot' | 'rightFoot',
): PartCurves<keyof FootPose> {
    return createPartCurves(
        keyframes,
        (keyframe) => keyframe[part] && { ...FLAT_FOOT, ...keyframe[part] },
        createStepKeys,
    );
}

/** `move` must set every body part at least once. */
export function createBodyCurves(move: Move): BodyCurves {
    const keyframes = [...move.keyframes].sort((first, second) => first.beat - second.beat);

    return {
        torso: createPartCurves(keyframes, ({ torso }) => torso && { ...UPRIGHT_TORSO, ...torso }),
        leftFoot: createFootCurves(keyframes, 'leftFoot'),
        rightFoot: createFootCurves(keyframes, 'rightFoot'),
        leftArm: createPartCurves(keyframes, ({ leftArm }) => leftArm, createElbowFoldKeys),
        rightArm: createPartCurves(keyframes, ({ rightArm }) => rightArm, createElbowFoldKeys),
    };
}
