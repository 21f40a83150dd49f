import { VALUES_PER_JOINT } from './pose-track';
import type { PreparedTrack } from './prepare-track';
import type { FrameRect } from './types';
import { hasPerson, isJointVisible } from './visibility';

const MARGIN = 0.08;

export function getDancerBounds({ track }: PreparedTrack): FrameRect | null {
    const { values } = track;
    let [left, top, right, bottom] = [1, 1, 0, 0];

    for (let index = 0; index < values.length; index += VALUES_PER_JOINT) {
        if (isJointVisible(values[index], values[index + 1], values[index + 2])) {
            left = Math.min(left, Math.max(values[index] - MARGIN, 0));
            right = Math.max(right, Math.min(values[index] + MARGIN, 1));
            top = Math.min(top, Math.max(values[index + 1] - MARGIN, 0));
            bottom = Math.max(bottom, Math.min(values[index + 1] + MARGIN, 1));
        }
    }

    return hasPerson(track) ? { x: left, y: top, width: right - left, height: bottom - top } : null;
}
