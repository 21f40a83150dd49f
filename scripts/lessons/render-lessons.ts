import { mkdirSync, writeFileSync } from 'node:fs';

import type { LessonMetadata } from '@/lessons/lesson';

import { synthesiseBackingTrack } from './audio/backing-track';
import { buildCharacter } from './character/character';
import { CHOREOGRAPHIES } from './choreographies';
import { getLessonTheme } from './lesson-themes';
import { getLessonPaths } from './output/asset-paths';
import { writeLessonCatalogue } from './output/catalogues';
import { computeVideoDurationMs } from './output/duration';
import { writeFormattedFile } from './output/formatted-file';
import { renderPoster } from './output/poster';
import { createRigTrack, sampleTrackPoses } from './output/rig-track';
import { encodeVideo, type VideoFormat } from './output/video-encoder';
import { createFrameRenderer } from './raster/frame-renderer';
import { createFittedCamera } from './raster/framing';
import { type Choreography, convertBeatsToMs, convertMsToBeats } from './rig/choreography';
import { createPoseSampler } from './rig/pose-sampler';
import { selectByIds } from './select-by-ids';

const LESSON_FORMAT: VideoFormat = { width: 540, height: 960, fps: 30, crf: 27 };
const FIGURE_HEIGHT_FRACTION = 0.72;

async function renderLesson(choreography: Choreography): Promise<void> {
    const { id, title, level, genre, tempoBpm, countInBeats, posterBeat } = choreography;
    const { width, height, fps } = LESSON_FORMAT;
    const { drawBackdrop, keySemitones, ...appearance } = getLessonTheme(id);
    const durationMs = computeVideoDurationMs(choreography);
    const metadata: LessonMetadata = {
        id,
        title,
        level,
        genre,
        tempoBpm,
        width,
        height,
        fps,
        durationMs,
    };
    const paths = getLessonPaths(id);

    const samplePose = createPoseSampler(choreography);
    const trackPoses = sampleTrackPoses(samplePose, durationMs);
    const posterPose = samplePose(convertBeatsToMs(posterBeat, tempoBpm));
    const camera = createFittedCamera(trackPoses, FIGURE_HEIGHT_FRACTION);
    const scene = { drawBackdrop, character: buildCharacter(appearance) };
    const renderPose = createFrameRenderer(scene, camera, LESSON_FORMAT);

    mkdirSync(paths.directory, { recursive: true });
    await encodeVideo(
        {
            ...LESSON_FORMAT,
            durationMs,
            renderFrame: (timeMs) =>
                renderPose(samplePose(timeMs), countInBeats - convertMsToBeats(timeMs, tempoBpm)),
            audioSamples: synthesiseBackingTrack({ ...choreography, keySemitones, durationMs }),
        },
        paths.video,
    );
    writeFileSync(paths.poster, renderPoster(scene, posterPose, LESSON_FORMAT));
    writeFileSync(paths.track, JSON.stringify(createRigTrack(trackPoses, camera, metadata)));
    await writeFormattedFile(paths.metadata, JSON.stringify(metadata));
}

async function renderLessons(ids: string[]): Promise<void> {
    for (const choreography of selectByIds(CHOREOGRAPHIES, ids)) {
        await renderLesson(choreography);
        console.log(`Rendered ${choreography.id}`);
    }

    await writeLessonCatalogue(CHOREOGRAPHIES.map(({ id }) => id));
}

void renderLessons(process.argv.slice(2));
