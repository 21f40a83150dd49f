import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { type Playback, usePlayback } from '@/hooks/use-playback';
import type { Timeline } from '@/playback/playback-controller';
import { getOverlap, type VideoDimensions } from '@/scoring';
import { useComparison } from '@/stores';
import type { ActiveComparison } from '@/stores/comparison';

/** With a delay, the reference runs ahead of the playhead, so that Mine follows it. */
function createTimeline(
    reference: VideoDimensions,
    mine: VideoDimensions,
    offsetMs: number,
    delayMs: number,
): Timeline {
    return {
        range: getOverlap(reference.durationMs, mine.durationMs, offsetMs),
        offsetsMs: [delayMs, offsetMs],
    };
}

export function useComparePlayback(active: ActiveComparison, delayMs: number): Playback {
    const { reference, mine, comparison, section } = active;
    const { offsetMs } = active.sync;
    const { requestedLoopTMs, requestLoop } = useComparison();
    const isFocused = useIsFocused();
    const timeline = createTimeline(reference, mine, offsetMs, delayMs);
    const startMs = (comparison?.scoredRange ?? timeline.range).startMs;
    const playback = usePlayback([reference, mine], { ...timeline, startMs });
    const { controller } = playback;

    useEffect(() => {
        if (section) {
            controller.setLoop({ aMs: section.startMs, bMs: section.endMs, enabled: true });
        }
    }, [controller, section]);

    useEffect(() => {
        controller.setTimeline(createTimeline(reference, mine, offsetMs, delayMs));
    }, [controller, reference, mine, offsetMs, delayMs]);

    useEffect(() => {
        if (isFocused && requestedLoopTMs !== null) {
            controller.playLoopAround(requestedLoopTMs);
            requestLoop(null);
        }
    }, [controller, isFocused, requestedLoopTMs, requestLoop]);

    return playback;
}
