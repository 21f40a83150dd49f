import { SEGMENT_NAMES } from '../directions';
import { wrapAngle } from '../math';
import { SAMPLE_INTERVAL_MS } from '../pose-track';
import type { PreparedTrack } from '../prepare-track';
import { getOppositeName } from '../sides';
import type { Task } from '../task';
import type { Alignment, TimeRange } from '../types';

const MAX_DIFFERENCE_DEG = 15;

export interface AlignmentOptions {
    expectedOffsetMs: number;
    section?: TimeRange | null;
}

export function* findAlignment(
    reference: PreparedTrack,
    mine: PreparedTrack,
    { expectedOffsetMs }: AlignmentOptions,
): Task<Alignment> {
    const referenceCount = reference.track.frameCount;
    const mineCount = mine.track.frameCount;
    const minOverlap = Math.ceil(Math.min(referenceCount, mineCount) / 2);
    let best = { offsetMs: expectedOffsetMs, isMirrored: false, isAligned: false, confidence: 0 };

    for (const isMirrored of [false, true]) {
        for (let lag = minOverlap - referenceCount; lag <= mineCount - minOverlap; lag++) {
            let sum = 0;
            let count = 0;

            for (const name of SEGMENT_NAMES) {
                const values = reference.directions[isMirrored ? getOppositeName(name) : name];

                for (let index = Math.max(0, -lag); index < referenceCount; index += 5) {
                    const difference = Math.abs(
                        wrapAngle(
                            mine.directions[name][index + lag] -
                                (isMirrored ? -1 : 1) * values[index],
                        ),
                    );

                    if (difference >= 0) {
                        sum += difference;
                        count++;
                    }
                }
            }
            const confidence = MAX_DIFFERENCE_DEG - sum / count;

            if (confidence > best.confidence) {
                best = {
                    offsetMs: lag * SAMPLE_INTERVAL_MS,
                    isMirrored,
                    isAligned: true,
                    confidence,
                };
            }
            yield;
        }
    }

    return best;
}
