import { t } from '@/locale';
import { useServices } from '@/services/context';
import { useMusic, useStores } from '@/stores';

interface SongToggle {
    isPlaying: boolean;
    onToggle: () => void;
}

/** Controls the song on a screen that has no music bar to show a problem. Null without a song. */
export function useSongToggle(): SongToggle | null {
    const { dialogs } = useServices();
    const { music } = useStores();
    const { song, state, toggleSong } = useMusic();

    async function handleToggle(): Promise<void> {
        await toggleSong();

        const { problem } = music.getState();

        if (state === 'idle' && problem) {
            dialogs.showAlert({
                title: t(`music.problem.${problem}.title`),
                message: t('music.fixOnHome'),
            });
        }
    }

    return song && { isPlaying: state === 'playing', onToggle: handleToggle };
}
