import { poseBothArms } from '../moves/arm-move';
import { PRAYER } from '../moves/arm-poses';
import { STANDING_COUNT_IN } from '../moves/count-ins';
import { TREE_ENTRY, TREE_EXIT, UPWARD_SALUTE } from '../moves/yoga';
import { defineChoreography } from '../rig/choreography';
import { mirrorMove } from '../rig/move';

export const TREE_POSE_LESSON = defineChoreography({
    id: 'tree-pose',
    title: 'Tree pose',
    level: 'intermediate',
    genre: 'Yoga',
    tempoBpm: 75,
    musicStyle: 'ambient',
    bounceDepthM: 0,
    posterBeat: 19.5,
    countIn: STANDING_COUNT_IN,
    phrases: [
        [UPWARD_SALUTE],
        [TREE_ENTRY],
        [TREE_EXIT],
        [mirrorMove(TREE_ENTRY)],
        [mirrorMove(TREE_EXIT)],
    ],
    finalPose: { torso: { headPitchDeg: 10 }, ...poseBothArms(PRAYER) },
});
