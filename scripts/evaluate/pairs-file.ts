import { z } from 'zod';

import { readJsonFile } from '../json-file';

const pairSchema = z.object({
    id: z.string().optional(),
    reference: z.string(),
    mine: z.string(),
    sameChoreography: z.boolean(),
    mirrored: z.boolean().nullish(),
    approximateOffsetMs: z.number().nullish(),
    labelSource: z.string().nullish(),
    labelConfidence: z.string().nullish(),
});

const pairsFileSchema = z.object({
    pairs: z.array(pairSchema).min(1),
    tracks: z.array(z.object({ id: z.string(), repository: z.string().optional() })).default([]),
});

export type LabelledPair = z.infer<typeof pairSchema>;
export type PairsFile = z.infer<typeof pairsFileSchema>;

export function readPairsFile(path: string): PairsFile {
    return readJsonFile(path, pairsFileSchema);
}

/** Returns every ordered pair of track ids that share neither a repository nor a labelled pair. */
export function listUnrelatedPairs({ pairs, tracks }: PairsFile): [string, string][] {
    const sourcedTracks = tracks.filter((track) => track.repository);
    const isLabelled = (trackIds: string[]): boolean =>
        pairs.some((pair) => trackIds.includes(pair.reference) && trackIds.includes(pair.mine));

    return sourcedTracks
        .flatMap((reference) =>
            sourcedTracks
                .filter((mine) => mine.repository !== reference.repository)
                .map((mine): [string, string] => [reference.id, mine.id]),
        )
        .filter((trackIds) => !isLabelled(trackIds));
}
