import { BHANGRA_LESSON } from './bhangra';
import { CHA_CHA_LESSON } from './cha-cha';
import { CHARLESTON_LESSON } from './charleston';
import { CHEER_ROUTINE_LESSON } from './cheer-routine';
import { DISCO_POINTS_LESSON } from './disco-points';
import { GRAPEVINE_LESSON } from './grapevine';
import { HIP_HOP_GROOVES_LESSON } from './hip-hop-grooves';
import { JAZZ_SQUARE_LESSON } from './jazz-square';
import { JUMPING_JACKS_LESSON } from './jumping-jacks';
import { K_POP_COMBO_LESSON } from './k-pop-combo';
import { SALSA_BASIC_LESSON } from './salsa-basic';
import { SIDE_STRETCH_LESSON } from './side-stretch';
import { SPEED_SKATERS_LESSON } from './speed-skaters';
import { SQUAT_FORM_LESSON } from './squat-form';
import { STEP_TOUCH_LESSON } from './step-touch';
import { TREE_POSE_LESSON } from './tree-pose';
import { TUTTING_LESSON } from './tutting';
import { V_STEP_LESSON } from './v-step';
import { WAACKING_ARMS_LESSON } from './waacking-arms';
import { WARRIOR_FLOW_LESSON } from './warrior-flow';
import type { Choreography } from '../rig/choreography';

/** In the order of the Lessons tab. */
export const CHOREOGRAPHIES: readonly Choreography[] = [
    STEP_TOUCH_LESSON,
    DISCO_POINTS_LESSON,
    V_STEP_LESSON,
    GRAPEVINE_LESSON,
    HIP_HOP_GROOVES_LESSON,
    SIDE_STRETCH_LESSON,
    SQUAT_FORM_LESSON,
    JUMPING_JACKS_LESSON,
    SALSA_BASIC_LESSON,
    CHA_CHA_LESSON,
    CHARLESTON_LESSON,
    JAZZ_SQUARE_LESSON,
    TREE_POSE_LESSON,
    WARRIOR_FLOW_LESSON,
    SPEED_SKATERS_LESSON,
    WAACKING_ARMS_LESSON,
    K_POP_COMBO_LESSON,
    BHANGRA_LESSON,
    TUTTING_LESSON,
    CHEER_ROUTINE_LESSON,
];
