import {
    compareTracks,
    findAlignment,
    orientReference,
    hasPerson,
    type PoseTrack,
    prepareTrack,
    type Scores,
    type Sync,
    type Task,
} from '@/scoring';
import { type Correction, findCorrections } from '@/scoring/corrections';

export interface ComparisonReport extends Sync, Scores {
    status: 'scored' | 'noPerson';
    alignmentConfidence: number;
    worstTMs: number | null;
    corrections: Correction[];
}

const NO_PERSON_REPORT: ComparisonReport = {
    status: 'noPerson',
    offsetMs: 0,
    isMirrored: false,
    isAligned: false,
    alignmentConfidence: 0,
    overall: null,
    parts: { leftArm: null, rightArm: null, torso: null, leftLeg: null, rightLeg: null },
    worstTMs: null,
    corrections: [],
};

/** Compares two tracks as the app compares two picked videos. */
export function* createReport(
    referenceTrack: PoseTrack,
    mineTrack: PoseTrack,
): Task<ComparisonReport> {
    if (!hasPerson(referenceTrack) || !hasPerson(mineTrack)) {
        return NO_PERSON_REPORT;
    }

    const mine = yield* prepareTrack(mineTrack);
    const reference = yield* orientReference(yield* prepareTrack(referenceTrack), mine);
    const { confidence, ...sync } = yield* findAlignment(reference, mine, { expectedOffsetMs: 0 });
    const comparison = compareTracks(reference, mine, sync);

    return {
        status: 'scored',
        ...sync,
        alignmentConfidence: Number(confidence.toFixed(3)),
        overall: comparison.overall,
        parts: comparison.parts,
        worstTMs: comparison.worstTMs,
        corrections: findCorrections(reference, mine, comparison),
    };
}
