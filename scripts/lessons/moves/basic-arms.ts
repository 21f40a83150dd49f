import { createArmMove } from './arm-move';
import {
    AT_SHOULDER,
    CLAP,
    HIGH_CURVE,
    FOREARM_UP,
    HIGH_V,
    LOW_OPEN,
    ON_HIP,
    OPEN,
    OVERHEAD,
    OVERHEAD_CLAP,
    PUMP_BACK,
    PUMP_FRONT,
    RELAXED,
    FOREARM_DOWN,
    SWING_IN,
    SWING_OUT,
} from './arm-poses';
import { alternateSides } from '../rig/move';

export const HANDS_ON_HIPS = createArmMove([ON_HIP]);

export const OPEN_AND_CLAP = createArmMove([OPEN, CLAP]);

export const ARM_PUMPS = alternateSides(createArmMove([[PUMP_BACK, PUMP_FRONT]]));

export const ARM_SWINGS = alternateSides(createArmMove([LOW_OPEN, [SWING_OUT, SWING_IN]]));

export const BICEPS_CURLS = createArmMove([LOW_OPEN, AT_SHOULDER]);

export const PULL_DOWNS = createArmMove([OVERHEAD, AT_SHOULDER]);

export const DIAGONAL_REACHES = alternateSides(createArmMove([AT_SHOULDER, [HIGH_V, ON_HIP]]));

export const OVERHEAD_WAVES = alternateSides(createArmMove([FOREARM_UP, [HIGH_V, HIGH_CURVE]]));

/** Each arm follows its foot through `V_STEP`. */
export const V_REACHES = createArmMove([[HIGH_V, ON_HIP], HIGH_V, [ON_HIP, HIGH_V], ON_HIP]);

export const V_REACHES_AND_CLAP = createArmMove([[HIGH_V, AT_SHOULDER], HIGH_V, OPEN, CLAP]);

export const CLAP_ON_FOUR = createArmMove([LOW_OPEN, SWING_OUT, AT_SHOULDER, CLAP]);

export const ELBOW_LIFTS_AND_CLAP = createArmMove([FOREARM_DOWN, RELAXED, FOREARM_DOWN, CLAP]);

export const CIRCLE_TO_OVERHEAD_CLAP = createArmMove([LOW_OPEN, OPEN, FOREARM_UP, OVERHEAD_CLAP]);
