import { listSessionsOfVideo } from '@/crud/sessions';
import type { Session, Video } from '@/db/schema';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useDeleteVideo } from '@/hooks/use-videos';
import { t } from '@/locale';
import { formatDateTime, joinDetails } from '@/locale/format';
import { useServices } from '@/services/context';

const MAX_LISTED_SESSION_COUNT = 3;

function describeAffectedSessions(sessions: Session[]): string {
    const unlistedCount = sessions.length - MAX_LISTED_SESSION_COUNT;
    const lines = sessions
        .slice(0, MAX_LISTED_SESSION_COUNT)
        .map((session) => joinDetails(session.referenceName, formatDateTime(session.createdAt)));

    if (unlistedCount > 0) {
        lines.push(t('settings.storage.moreSessions', { count: unlistedCount }));
    }

    return [t('settings.storage.affectedSessions', { count: sessions.length }), ...lines].join(
        '\n',
    );
}

/** Returns a function that names the sessions that use a video, and deletes it if confirmed. */
export function useConfirmVideoDeletion(): (video: Video) => void {
    const { database, dialogs } = useServices();
    const deleteVideo = useDeleteVideo();

    return useSingleFlight(async (video: Video) => {
        const affectedSessions = describeAffectedSessions(listSessionsOfVideo(database, video.id));
        const noteKey = video.source === 'recording' ? 'recordingNote' : 'importNote';
        const isConfirmed = await dialogs.showConfirmation({
            title: t('settings.storage.confirmTitle'),
            message: `${affectedSessions}\n\n${t(`settings.storage.${noteKey}`)}`,
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });

        if (isConfirmed) {
            deleteVideo(video);
        }
    });
}
