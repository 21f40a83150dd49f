import { BESIDE_HEAD, HIGH_V } from '../moves/arm-poses';
import { HIP_SWAY, POWER_STANCE, SIDE_TAP, STEP_TOUCH, V_STEP } from '../moves/basic-steps';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import { STEP_AND_POINT } from '../moves/jazz';
import { NARROW_FINISH } from '../moves/stances';
import {
    ALTERNATING_OVERHEADS,
    DOUBLE_WAACKS,
    FACE_FRAMES,
    SINGLE_WAACKS,
    WINDMILLS,
} from '../moves/waacking';
import { defineChoreography } from '../rig/choreography';

export const WAACKING_ARMS_LESSON = defineChoreography({
    id: 'waacking-arms',
    title: 'Waacking arms',
    level: 'advanced',
    genre: 'Waacking',
    tempoBpm: 118,
    musicStyle: 'disco',
    bounceDepthM: 0.018,
    posterBeat: 28.1,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [HIP_SWAY, SINGLE_WAACKS],
        [POWER_STANCE, DOUBLE_WAACKS],
        [HIP_SWAY, WINDMILLS],
        [SIDE_TAP, FACE_FRAMES],
        [STEP_TOUCH, ALTERNATING_OVERHEADS],
        [STEP_AND_POINT, WINDMILLS],
        [V_STEP, DOUBLE_WAACKS],
    ],
    finalPose: { ...NARROW_FINISH, leftArm: BESIDE_HEAD, rightArm: HIGH_V },
});
