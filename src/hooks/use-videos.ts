import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findVideo, listStoredVideos, renameVideo } from '@/crud/videos';
import type { Video } from '@/db/schema';
import type { Lesson } from '@/lessons';
import { useServices } from '@/services/context';
import { useSlots } from '@/stores';
import { findAvailableVideo, getAvailableVideo } from '@/videos/availability';
import { deleteVideo, getThumbnailSource, getVideoUri } from '@/videos/files';
import type { PlayableVideo } from '@/videos/load-video';
import type { VideoRole } from '@/videos/roles';
import { saveLessonVideo } from '@/videos/save-lesson-video';

import type { Mutate } from './mutate';
import { queryKeys } from './query-keys';

/** Finds a video's row, even if its file is gone. Undefined while loading. */
export function useVideo(videoId: string): Video | null | undefined {
    const { database } = useServices();

    return useQuery({
        queryKey: queryKeys.video(videoId),
        queryFn: () => findVideo(database, videoId),
    }).data;
}

/** Null when the slot is empty or its video is unavailable; undefined while loading. */
export function useSlotVideo(role: VideoRole): Video | null | undefined {
    const services = useServices();
    const videoId = useSlots()[role];

    return useQuery({
        queryKey: queryKeys.availableVideo(videoId),
        queryFn: () => (videoId === null ? null : findAvailableVideo(services, videoId)),
    }).data;
}

/** Fails when the video is unavailable. */
export function usePlayableVideo(videoId: string): UseQueryResult<PlayableVideo> {
    const services = useServices();

    return useQuery({
        queryKey: queryKeys.playableVideo(videoId),
        queryFn: async () => {
            const video = await getAvailableVideo(services, videoId);

            return { ...video, uri: await getVideoUri(services.videoStorage, video) };
        },
        gcTime: 0,
    });
}

export function useStoredVideos(): Video[] | undefined {
    const { database } = useServices();

    return useQuery({ queryKey: queryKeys.storedVideos, queryFn: () => listStoredVideos(database) })
        .data;
}

export function useThumbnailSource(videoId: string): string | number {
    return getThumbnailSource(useServices().videoStorage, videoId);
}

/** Returns the URI of an image of the frame at `tMs`, or null until it is extracted. */
export function useVideoFrame(videoUri: string, tMs: number): string | null {
    const { videoStorage } = useServices();
    const { data: imageUri = null } = useQuery({
        queryKey: queryKeys.videoFrame(videoUri, tMs),
        queryFn: () => videoStorage.extractFrame(videoUri, tMs),
    });

    return imageUri;
}

/** Puts a lesson in the Reference slot. */
export function useSelectLesson(onSelected: () => void): Mutate<Lesson> {
    const { database } = useServices();
    const { fillSlot } = useSlots();

    return useMutation({
        mutationFn: async (lesson: Lesson) =>
            fillSlot('reference', saveLessonVideo(database, lesson).id),
        onSuccess: onSelected,
    }).mutate;
}

export function useRenameVideo(videoId: string): Mutate<string> {
    const { database } = useServices();

    return useMutation({ mutationFn: async (name: string) => renameVideo(database, videoId, name) })
        .mutate;
}

export function useDeleteVideo(): Mutate<Video> {
    const services = useServices();

    return useMutation({ mutationFn: async (video: Video) => deleteVideo(services, video) }).mutate;
}
