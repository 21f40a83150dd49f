/** Returns the items whose ids are listed, or all of them when `ids` is empty. */
export function selectByIds<Item extends { id: string }>(
    items: readonly Item[],
    ids: string[],
): readonly Item[] {
    const knownIds = items.map(({ id }) => id);
    const unknownId = ids.find((id) => !knownIds.includes(id));

    if (unknownId !== undefined) {
        throw new Error(`id "${unknownId}" is not one of ${knownIds.join(', ')}`);
    }

    return ids.length === 0 ? items : items.filter(({ id }) => ids.includes(id));
}
