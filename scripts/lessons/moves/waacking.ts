import { createArmMove } from './arm-move';
import {
    BESIDE_HEAD,
    HIGH_CURVE,
    HIGH_V,
    LOW_OPEN,
    LOW_V,
    ON_HIP,
    OVERHEAD,
    SWING_OUT,
} from './arm-poses';
import { createArmPose } from '../rig/arm-pose';
import { alternateSides, concatMoves } from '../rig/move';

const WHIP_IN = createArmPose([80, 20], [-110, 38], { palmDeg: 55 });
const WHIP_UP = createArmPose([112, 14], [-170, 6], { palmDeg: 70 });
const WHIP_OVER = createArmPose([150, 12], [-122, 2], { palmDeg: 85 });
const WHIP_OUT = createArmPose([86, 14], [96, 30], { palmDeg: 60 });
const WHIP_DOWN = createArmPose([84, 10], [-4, 22], { palmDeg: 90 });
const UNDER_CHIN = createArmPose([40, 42], [-128, 18], { hand: [-96, 4], palmDeg: 90 });

const HALF_BEAT_TIMING = { beatsPerPose: 0.5 };

/** The left forearm whips from the chest over the head and back, then the arm hits a line. */
export const SINGLE_WAACKS = alternateSides(
    createArmMove(
        [WHIP_IN, WHIP_UP, WHIP_OVER, WHIP_UP, WHIP_IN, WHIP_UP, HIGH_V].map((pose) => [
            pose,
            LOW_OPEN,
        ]),
        { ...HALF_BEAT_TIMING, beatCount: 4 },
    ),
);

export const DOUBLE_WAACKS = concatMoves(
    createArmMove([WHIP_IN, WHIP_UP, HIGH_CURVE, WHIP_UP, WHIP_IN, WHIP_DOWN, WHIP_OUT], {
        ...HALF_BEAT_TIMING,
        beatCount: 4,
    }),
    createArmMove([WHIP_IN, WHIP_UP, HIGH_CURVE, WHIP_UP, WHIP_IN, WHIP_UP, HIGH_V], {
        ...HALF_BEAT_TIMING,
        beatCount: 4,
    }),
);

/** The forearms circle the elbows half a turn apart. */
export const WINDMILLS = alternateSides(
    createArmMove(
        [
            [WHIP_IN, WHIP_OUT],
            [WHIP_UP, WHIP_DOWN],
            [WHIP_OUT, WHIP_IN],
            [WHIP_DOWN, WHIP_UP],
            [WHIP_IN, WHIP_OUT],
            [WHIP_UP, WHIP_DOWN],
            [HIGH_V, LOW_V],
        ],
        { ...HALF_BEAT_TIMING, beatCount: 4 },
    ),
);

export const ALTERNATING_OVERHEADS = alternateSides(
    createArmMove(
        [
            [WHIP_OVER, WHIP_IN],
            WHIP_UP,
            [WHIP_IN, WHIP_OVER],
            WHIP_UP,
            [WHIP_OVER, WHIP_IN],
            [WHIP_UP, WHIP_DOWN],
            [OVERHEAD, SWING_OUT],
        ],
        { ...HALF_BEAT_TIMING, beatCount: 4 },
    ),
);

export const FACE_FRAMES = alternateSides(
    createArmMove(
        [
            [WHIP_OVER, UNDER_CHIN],
            [BESIDE_HEAD, ON_HIP],
            [WHIP_IN, WHIP_OUT],
            [ON_HIP, HIGH_V],
        ],
        { transitionBeats: 0.75 },
    ),
);
