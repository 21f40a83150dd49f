/** Maps a joint, segment, angle or part name to the other side's; a central name maps to itself. */
export function getOppositeName<Name extends string>(name: Name): Name {
    'worklet';

    return (
        name.startsWith('left') ? name.replace('left', 'right') : name.replace('right', 'left')
    ) as Name;
}
