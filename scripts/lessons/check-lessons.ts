import { type Browser, chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { createPoseTrackFromData } from '@/lessons/lesson';
import {
    compareTracks,
    createPoseTrackFromFrames,
    PART_NAMES,
    prepareTrack,
    runTask,
    type Sync,
} from '@/scoring';

import { detectPoseFrames } from './blazepose';
import { CHOREOGRAPHIES } from './choreographies';
import { getLessonPaths } from './output/asset-paths';
import { selectByIds } from './select-by-ids';

const MIN_DETECTED_FRAME_RATIO = 0.98;
const MIN_OVERALL_SCORE = 85;
const IDENTITY_SYNC: Sync = { offsetMs: 0, isMirrored: false, isAligned: true };
/** MediaPipe needs WebGL even for CPU inference. */
const SOFTWARE_WEBGL_FLAGS = [
    '--use-gl=angle',
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
];

/** Prints a row of a Markdown table and returns whether the lesson passes. */
async function checkLesson(browser: Browser, id: string): Promise<boolean> {
    const paths = getLessonPaths(id);
    const bundledTrack = createPoseTrackFromData(JSON.parse(readFileSync(paths.track, 'utf8')));
    const frames = await detectPoseFrames(browser, paths.video);
    const detectedTrack = createPoseTrackFromFrames({ ...bundledTrack, frames });
    const detectedFrameCount = frames.filter(({ joints }) => joints.nose).length;
    const { overall, parts } = compareTracks(
        runTask(prepareTrack(bundledTrack)),
        runTask(prepareTrack(detectedTrack)),
        IDENTITY_SYNC,
    );
    const lowestPartScore = Math.min(...PART_NAMES.map((partName) => parts[partName] ?? 0));

    console.log(
        `| \`${id}\` | ${detectedFrameCount}/${bundledTrack.frameCount} | ${overall} | ${lowestPartScore} |`,
    );

    return (
        detectedFrameCount >= MIN_DETECTED_FRAME_RATIO * bundledTrack.frameCount &&
        (overall ?? 0) >= MIN_OVERALL_SCORE
    );
}

async function checkLessons(ids: string[]): Promise<void> {
    const choreographies = selectByIds(CHOREOGRAPHIES, ids);
    const browser = await chromium.launch({
        executablePath: process.env.CHROMIUM_PATH,
        args: SOFTWARE_WEBGL_FLAGS,
    });

    console.log(
        '| Lesson | Frames with a person | Overall score | Lowest part score |\n|---|---|---|---|',
    );

    for (const { id } of choreographies) {
        if (!(await checkLesson(browser, id))) {
            console.error(
                `${id} is below MIN_DETECTED_FRAME_RATIO ${MIN_DETECTED_FRAME_RATIO} or MIN_OVERALL_SCORE ${MIN_OVERALL_SCORE}`,
            );
            process.exitCode = 1;
        }
    }

    await browser.close();
}

void checkLessons(process.argv.slice(2));
