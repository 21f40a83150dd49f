import { clamp, computeQuantiles } from './math';
import type { PreparedTrack } from './prepare-track';
import type { FrameRect } from './types';
import { hasPerson } from './visibility';

/** Share of each joint's positions, at either extreme, that may be stray detections. */
const OUTLIER_FRACTION = 0.005;
/** In torso lengths; room for the head, hands and feet, which extend past the joints. */
const MARGIN = 0.5;

function getExtent(coordinates: Float32Array[], margin: number, frameSize: number): number[] {
    const extremes = coordinates
        .flatMap((values) => computeQuantiles(values, [OUTLIER_FRACTION, 1 - OUTLIER_FRACTION]))
        .filter(Number.isFinite);

    return [Math.min(...extremes) - margin, Math.max(...extremes) + margin].map((edge) =>
        clamp(edge / frameSize, 0, 1),
    );
}

/** Returns one rectangle that holds the dancer throughout the dance; null without a dancer. */
export function getDancerBounds({ track, joints, torsoLength }: PreparedTrack): FrameRect | null {
    if (!hasPerson(track)) {
        return null;
    }

    const trajectories = Object.values(joints);
    const margin = MARGIN * torsoLength;
    const [left, right] = getExtent(
        trajectories.map(({ x }) => x),
        margin,
        track.width / track.height,
    );
    const [top, bottom] = getExtent(
        trajectories.map(({ y }) => y),
        margin,
        1,
    );

    return right > left && bottom > top
        ? { x: left, y: top, width: right - left, height: bottom - top }
        : null;
}
