import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';
import type { VideoPlayer } from '@/services/video-player';

interface ReferencePlayer {
    player: VideoPlayer;
    status: 'loading' | 'ready' | 'failed';
}

/** Loads the reference, with sound, and leaves it paused at `startMs`. */
export function useReferencePlayer(videoUri: string, startMs: number): ReferencePlayer {
    const { createVideoPlayer } = useServices();
    const [player] = useState(() => createVideoPlayer(videoUri));
    const [status, setStatus] = useState<ReferencePlayer['status']>('loading');

    useEffect(() => {
        player.waitUntilReady().then(
            () => {
                player.seekTo(startMs);
                player.setMuted(false);
                setStatus('ready');
            },
            () => setStatus('failed'),
        );
    }, [player, startMs]);

    useEffect(() => () => player.release(), [player]);

    return { player, status };
}
