import { readdirSync } from 'node:fs';
import path from 'node:path';

import { hasPerson } from '@/scoring';

import { addJitter } from '../../test/tracks';
import { runPathCommand } from '../command';
import { readTrackFile } from '../track-file';
import type { FaultJointName } from './expected-direction';
import {
    createSubjects,
    FAULT_PARTS,
    type RotationFault,
    runPipeline,
    runRotationTrial,
    runTimingTrial,
} from './trials';

const ROTATION_FAULTS: Record<string, RotationFault> = {
    '30° for 1 s': { angleDeg: 30, durationMs: 1000 },
    '45° for 1 s': { angleDeg: 45, durationMs: 1000 },
    '60° for 1 s': { angleDeg: 60, durationMs: 1000 },
    '90° for 1 s': { angleDeg: 90, durationMs: 1000 },
    '30° for 1 s, ramped': { angleDeg: 30, durationMs: 1000, isRamped: true },
    '30° for 1 s, with jitter': { angleDeg: 30, durationMs: 1000, hasJitter: true },
    '30° for 3 s': { angleDeg: 30, durationMs: 3000 },
};

const SECTION_SHIFTS_MS = [300, -300];
const SECTION_DURATIONS_MS = [1000, 2000, 3000];
const SECTIONS_PER_SUBJECT = 5;

/** A null result is a trial that could not be set up. */
function printPassRate(label: string, results: (boolean | null)[]): void {
    const trialCount = results.filter((result) => result !== null).length;
    const passCount = results.filter(Boolean).length;
    const rate = trialCount === 0 ? '-' : `${((100 * passCount) / trialCount).toFixed(1)}%`;

    console.log(`${label.padEnd(46)}${rate.padStart(6)}  ${passCount} of ${trialCount}`);
}

function evaluateCorrections(trackDirectory: string): void {
    const subjects = readdirSync(trackDirectory)
        .filter((fileName) => fileName.endsWith('.json'))
        .sort()
        .map((fileName) => readTrackFile(path.join(trackDirectory, fileName)))
        .filter(hasPerson)
        .flatMap(createSubjects);
    const jointNames = Object.keys(FAULT_PARTS) as FaultJointName[];
    let seed = 0;

    if (subjects.length === 0) {
        throw new Error(`${trackDirectory}: no .json track contains a person`);
    }

    for (const [label, fault] of Object.entries(ROTATION_FAULTS)) {
        const results = subjects.flatMap((subject) =>
            jointNames.flatMap((jointName) =>
                [fault.angleDeg, -fault.angleDeg].map((angleDeg) =>
                    runRotationTrial(subject, jointName, { ...fault, angleDeg }, seed++),
                ),
            ),
        );

        printPassRate(
            `Rotation of ${label}`,
            results.map((result) => result && result.isRightInFrame),
        );
        printPassRate(
            '  and over the whole fault',
            results.map((result) => result && result.isRightOverall),
        );
    }

    for (const shiftMs of SECTION_SHIFTS_MS) {
        for (const durationMs of SECTION_DURATIONS_MS) {
            const results = subjects.flatMap((subject) =>
                Array.from({ length: SECTIONS_PER_SUBJECT }, () =>
                    runTimingTrial(subject, { shiftMs, durationMs }, seed++),
                ),
            );

            printPassRate(`Section of ${durationMs} ms shifted by ${shiftMs} ms`, results);
        }
    }

    printPassRate(
        'No correction for an unchanged copy',
        subjects.map((subject) => runPipeline(subject, subject.original).length === 0),
    );
    printPassRate(
        'No correction for a copy with jitter',
        subjects.map((subject) => runPipeline(subject, addJitter(subject.original)).length === 0),
    );
}

runPathCommand('npm run evaluate:corrections -- <track directory>', evaluateCorrections);
