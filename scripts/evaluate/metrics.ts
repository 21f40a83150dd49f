import { computeMean } from '@/scoring';

/** Area under the ROC curve: the probability that a positive outranks a negative; a tie counts half. */
export function computeAuc(positives: number[], negatives: number[]): number {
    return computeMean(
        positives.flatMap((positive) =>
            negatives.map((negative) => (Math.sign(positive - negative) + 1) / 2),
        ),
    );
}

/** Returns "3 of 4", or null when there are no `items`. */
export function formatPassCount<Item>(
    items: Item[],
    isPassing: (item: Item) => boolean,
): string | null {
    return items.length > 0 ? `${items.filter(isPassing).length} of ${items.length}` : null;
}
