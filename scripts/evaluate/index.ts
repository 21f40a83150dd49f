import path from 'node:path';

import { runPathCommand } from '../command';
import { readTrackFile } from '../track-file';
import { evaluatePairs } from './evaluate-pairs';
import { readPairsFile } from './pairs-file';

runPathCommand(
    'npm run evaluate -- <pairs.json> <track directory>',
    (pairsPath, trackDirectory) => {
        const { results, figures } = evaluatePairs(readPairsFile(pairsPath), (trackId) =>
            readTrackFile(path.join(trackDirectory, `${trackId}.json`)),
        );

        console.table(
            results.map((result) => ({
                pair: result.id ?? `${result.reference} / ${result.mine}`,
                same: result.sameChoreography,
                aligned: result.isAligned,
                confidence: result.alignmentConfidence,
                offsetMs: result.offsetMs,
                labelMs: result.approximateOffsetMs ?? null,
                mirrored: result.isMirrored,
                overall: result.overall,
            })),
        );
        for (const [description, value] of Object.entries(figures)) {
            if (value !== null) {
                console.log(`${description}: ${value}`);
            }
        }
    },
);
