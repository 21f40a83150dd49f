import { createDanceTrack, serialiseTrack, shiftTrack } from '../../test/tracks';
import { createTemporaryDirectory } from '../../test/tracks/files';

const { writeFile, runScript } = createTemporaryDirectory();
const lateCopy = { reference: 'dance', mine: 'late', sameChoreography: true };
let outputLines: string[];

beforeAll(() => {
    const dance = createDanceTrack({ durationMs: 10_000 });

    writeFile('dance.json', serialiseTrack(dance));
    writeFile('late.json', serialiseTrack(shiftTrack(dance, 1000)));
    writeFile('other.json', serialiseTrack(createDanceTrack({ durationMs: 10_000, seed: 2 })));
    writeFile(
        'pairs.json',
        JSON.stringify({
            pairs: [
                {
                    ...lateCopy,
                    approximateOffsetMs: 1200,
                    labelSource: 'audio',
                    mirrored: false,
                    labelConfidence: 'high',
                },
                {
                    ...lateCopy,
                    approximateOffsetMs: 1200,
                    labelSource: 'model-labelled',
                    mirrored: true,
                },
                {
                    reference: 'dance',
                    mine: 'other',
                    sameChoreography: false,
                    approximateOffsetMs: null,
                },
            ],
            tracks: [
                { id: 'dance', repository: 'first' },
                { id: 'late', repository: 'first' },
                { id: 'other', repository: 'second' },
            ],
        }),
    );
    outputLines = runScript('evaluate', 'pairs.json', '.').stdout.split('\n');
});

test.each([
    'Audio offsets within 150 ms: 0 of 1',
    'Other offsets within 250 ms: 1 of 1',
    'Mirror states right: 1 of 2',
    'Same choreography with a high-confidence label, aligned: 1 of 1',
    'Different choreography, not aligned: 1 of 1',
    'AUC of alignmentConfidence: 1.000',
    'Unrelated videos, not aligned: 2 of 2',
    'Standing still, not aligned: 3 of 3',
])('prints "%s"', (expectedLine) => {
    expect(outputLines).toContain(expectedLine);
});
