import { useLeaveListener } from '@/hooks/use-app-state';
import { useSaveSession } from '@/hooks/use-sessions';
import type { PlayedFrames } from '@/playback/played-frames';
import type { ActiveComparison } from '@/stores/comparison';

import { createSession } from '../create-session';

export function useSessionAutosave(
    active: ActiveComparison,
    playedFrames: PlayedFrames,
    delayMs: number,
): void {
    const saveSession = useSaveSession();

    useLeaveListener(() => {
        const session = active.isReopened ? null : createSession(active, playedFrames, delayMs);

        if (session) {
            saveSession(session);
        }
    });
}
