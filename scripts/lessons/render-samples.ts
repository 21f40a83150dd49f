import { mkdirSync, writeFileSync } from 'node:fs';
import type { PerspectiveCamera } from 'three';

import { drawLivingRoom } from './backdrops/living-room';
import { type Appearance, CLOTH_COLORS, HAIR_COLORS, SKIN_COLORS } from './character/appearance';
import { buildCharacter } from './character/character';
import { getSamplePaths } from './output/asset-paths';
import { writeSampleCatalogue } from './output/catalogues';
import { writeFormattedFile } from './output/formatted-file';
import { createRigTrack, sampleTrackPoses } from './output/rig-track';
import { encodeVideo } from './output/video-encoder';
import { createFrameRenderer, type Scene } from './raster/frame-renderer';
import { createCamera } from './rig/camera';
import { SAMPLE_DEFINITIONS, type SampleDefinition } from './sample-definitions';
import { selectByIds } from './select-by-ids';
import type { SampleMetadata } from '../../dev/samples/sample-video';

const LEARNER_APPEARANCE: Appearance = {
    skinColor: SKIN_COLORS.light,
    hair: { style: 'bob', color: HAIR_COLORS.chestnut },
    top: { style: 'tShirt', color: CLOTH_COLORS.teal },
    trousers: { style: 'leggings', color: CLOTH_COLORS.charcoal },
    shoeColor: CLOTH_COLORS.violet,
    accentColor: CLOTH_COLORS.coral,
};

/** A half-raised arm reaches further sideways than the instructor's, so the view is wider. */
const PORTRAIT_ZOOM = 0.92;
const LANDSCAPE_ZOOM = 1.15;

function createHomeCamera(aspectRatio: number): PerspectiveCamera {
    const camera = createCamera(aspectRatio);

    camera.zoom = aspectRatio < 1 ? PORTRAIT_ZOOM : LANDSCAPE_ZOOM;
    camera.updateProjectionMatrix();

    return camera;
}

async function renderSample(definition: SampleDefinition, scene: Scene): Promise<void> {
    const { id, title, lessonId, format, durationMs, samplePose } = definition;
    const { width, height, fps } = format;
    const metadata: SampleMetadata = {
        id,
        title,
        lessonId,
        isInLibrary: lessonId === null,
        width,
        height,
        fps,
        durationMs,
    };
    const paths = getSamplePaths(id);
    const camera = createHomeCamera(width / height);
    const renderPose = createFrameRenderer(scene, camera, format);
    const trackPoses = samplePose ? sampleTrackPoses(samplePose, durationMs) : [];

    mkdirSync(paths.directory, { recursive: true });
    await encodeVideo(
        {
            ...format,
            durationMs,
            renderFrame: (timeMs) => renderPose(samplePose?.(timeMs) ?? null),
        },
        paths.video,
    );
    writeFileSync(paths.track, JSON.stringify(createRigTrack(trackPoses, camera, metadata)));
    await writeFormattedFile(paths.metadata, JSON.stringify(metadata));
}

async function renderSamples(ids: string[]): Promise<void> {
    const scene = { drawBackdrop: drawLivingRoom, character: buildCharacter(LEARNER_APPEARANCE) };

    for (const definition of selectByIds(SAMPLE_DEFINITIONS, ids)) {
        await renderSample(definition, scene);
        console.log(`Rendered ${definition.id}`);
    }

    await writeSampleCatalogue(SAMPLE_DEFINITIONS.map(({ id }) => id));
}

void renderSamples(process.argv.slice(2));
