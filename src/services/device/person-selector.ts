import { isJointVisible, type Joints } from '@/scoring';

import type { FrameDetection } from '../../../modules/pose-detector';

/** Largest displacement of one person between two detections, as a fraction of body size. */
const MAX_DISPLACEMENT_RATIO = 0.4;

/** How long the tracked person can be undetected before another is selected. */
const ABSENCE_TIMEOUT_MS = 500;

/** A body this much more prominent for this long replaces the tracked person. */
const SWITCH_PROMINENCE_RATIO = 1.5;
const SWITCH_DELAY_MS = 1000;

/** Lengths are in frame heights. */
interface Body {
    joints: Joints;
    centerX: number;
    centerY: number;
    size: number;
    /** `size`, reduced by up to half towards the left and right edges. */
    prominence: number;
}

/** Returns null when the tracked person is not among the bodies. */
export type PersonSelector = (detection: FrameDetection, tMs: number) => Joints | null;

function getMean(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getExtent(values: number[]): number {
    return Math.max(...values) - Math.min(...values);
}

/** Returns the bodies that have a visible joint, most prominent first. */
function measureBodies({ bodies, aspectRatio }: FrameDetection): Body[] {
    return bodies
        .flatMap((joints) => {
            const points = Object.values(joints).filter(({ x, y, c }) => isJointVisible(x, y, c));

            if (points.length === 0) {
                return [];
            }

            const xValues = points.map(({ x }) => x * aspectRatio);
            const yValues = points.map(({ y }) => y);
            const centerX = getMean(xValues);
            const size = Math.max(getExtent(xValues), getExtent(yValues));
            const prominence = size * (1 - Math.abs(centerX / aspectRatio - 0.5));

            return { joints, centerX, centerY: getMean(yValues), size, prominence };
        })
        .sort((first, second) => second.prominence - first.prominence);
}

function findSamePerson(previousBody: Body, bodies: Body[]): Body | undefined {
    const getDistance = ({ centerX, centerY }: Body): number =>
        Math.hypot(centerX - previousBody.centerX, centerY - previousBody.centerY);

    return bodies
        .filter(
            (body) =>
                getDistance(body) <=
                MAX_DISPLACEMENT_RATIO * Math.max(body.size, previousBody.size),
        )
        .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Tracks one person through the frames of a video, starting with the most prominent. */
export function createPersonSelector(): PersonSelector {
    let previousBody: Body | undefined;
    let lastSeenMs = -Infinity;
    let lastProminentMs = -Infinity;

    return (detection, tMs) => {
        const bodies = measureBodies(detection);
        const trackedBody = previousBody && findSamePerson(previousBody, bodies);
        const isAbsenceRecent = Math.abs(tMs - lastSeenMs) <= ABSENCE_TIMEOUT_MS;

        if (bodies.length === 0 || (!trackedBody && isAbsenceRecent)) {
            return null;
        }

        let body = trackedBody ?? bodies[0];

        if (bodies[0].prominence <= body.prominence * SWITCH_PROMINENCE_RATIO) {
            lastProminentMs = tMs;
        } else if (tMs - lastProminentMs > SWITCH_DELAY_MS) {
            body = bodies[0];
        }

        previousBody = body;
        lastSeenMs = tMs;

        return body.joints;
    };
}
