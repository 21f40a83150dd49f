import { createArmPose, createContactPose } from '../rig/arm-pose';

export { ON_HIP, RELAXED } from '../rig/arm-pose';

// Straight arms, from low to high.
export const LOW_V = createArmPose([40, 5], [43, 10], { palmDeg: 40 });
export const SIDE = createArmPose([88, 6], [90, 8], { palmDeg: 62 });
export const SIDE_PALM_UP = createArmPose([88, 8], [95, 10], { palmDeg: -50 });
export const HIGH_V = createArmPose([140, 8], [144, 10], { palmDeg: 55 });
export const OVERHEAD = createArmPose([168, 8], [175, 8], { palmDeg: 35 });
export const ACROSS_LOW = createArmPose([-20, 44], [-68, 30], { palmDeg: 20 });

// Bent arms, from low to high.
export const LOW_OPEN = createArmPose([34, 2], [44, 24], { hand: [58, 22], palmDeg: -30 });
export const SWING_OUT = createArmPose([46, 6], [66, 24], { palmDeg: 30 });
export const SWING_IN = createArmPose([12, 28], [-62, 36], { palmDeg: 20 });
export const PUMP_BACK = createArmPose([26, -26], [8, 42]);
export const PUMP_FRONT = createArmPose([16, 24], [-150, 48]);
export const OPEN = createArmPose([44, 10], [104, 44], { hand: [116, 44], palmDeg: -40 });
export const AT_SHOULDER = createArmPose([28, 14], [172, 36], { palmDeg: 40 });
export const JAZZ_HAND = createArmPose([42, 8], [138, 24], { palmDeg: 55 });
export const BROKEN_T = createArmPose([86, 18], [-92, 30], { palmDeg: 55 });
export const FOREARM_DOWN = createArmPose([86, 4], [4, 14], { palmDeg: 90 });
export const FOREARM_UP = createArmPose([88, 8], [176, 10], { palmDeg: 86 });
export const BESIDE_HEAD = createArmPose([118, 12], [-122, 4], { hand: [-150, 0], palmDeg: 45 });
export const HIGH_CURVE = createArmPose([150, 10], [-154, 10], { hand: [-150, 8], palmDeg: 65 });

// Hands in contact.
export const CLAP = createContactPose({
    wrist: [0.026, 1.29, 0.23],
    elbowDirection: [0.8, -1, -0.1],
    hand: [184, 30],
});
export const PRAYER = createContactPose({
    wrist: [0.026, 1.24, 0.19],
    elbowDirection: [1, -0.7, 0],
    hand: [184, 12],
});
export const OVERHEAD_CLAP = createContactPose({
    wrist: [0.034, 1.84, 0.06],
    elbowDirection: [1, 0, 0.1],
    hand: [185, 6],
});
export const PRAYER_AT_FACE = createContactPose({
    wrist: [0.028, 1.56, 0.25],
    elbowDirection: [1, -0.6, 0],
    hand: [184, 8],
});
