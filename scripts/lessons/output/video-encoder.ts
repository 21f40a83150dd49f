import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { renameSync } from 'node:fs';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { VideoDimensions } from '@/scoring';

import { SAMPLE_RATE_HZ } from '../audio/instruments';

/** One second of a lesson. A seek decodes at most this many frames, so loops restart at once. */
const KEYFRAME_INTERVAL_FRAMES = 30;
const AUDIO_FILE_DESCRIPTOR = 3;
const AUDIO_OPTIONS = `-f f32le -ar ${SAMPLE_RATE_HZ} -ac 1 -i pipe:${AUDIO_FILE_DESCRIPTOR} -c:a aac -b:a 56k`;

export interface VideoFormat {
    width: number;
    height: number;
    fps: number;
    /** x264's constant rate factor; lower is sharper and larger. */
    crf: number;
}

interface VideoSource extends VideoFormat, VideoDimensions {
    /** Returns RGBA pixels. */
    renderFrame: (timeMs: number) => Uint8ClampedArray;
    /** Mono; the video is silent without it. */
    audioSamples?: Float32Array;
}

function* generateFrames({ renderFrame, fps, durationMs }: VideoSource): Generator<Uint8Array> {
    for (let frameIndex = 0; frameIndex < (durationMs * fps) / 1000; frameIndex++) {
        yield new Uint8Array(renderFrame((frameIndex * 1000) / fps).buffer);
    }
}

/** Writes an H.264 MP4 file. Requires `ffmpeg` on the path. */
export async function encodeVideo(source: VideoSource, outputPath: string): Promise<void> {
    const { width, height, fps, crf, audioSamples } = source;
    const options = [
        `-v error -y -f rawvideo -pix_fmt rgba -s ${width}x${height} -r ${fps} -i pipe:0`,
        ...(audioSamples ? [AUDIO_OPTIONS] : []),
        '-vf scale=out_color_matrix=bt709,format=yuv420p',
        '-colorspace bt709 -color_primaries bt709 -color_trc bt709',
        `-c:v libx264 -preset slow -tune animation -profile:v high -level 3.1 -crf ${crf} -g ${KEYFRAME_INTERVAL_FRAMES}`,
        '-threads 1 -movflags +faststart -f mp4',
    ];
    // Metro may be serving outputPath, so only a complete file replaces it.
    const temporaryPath = `${outputPath}.tmp`;
    const ffmpeg = spawn('ffmpeg', [...options.join(' ').split(' '), temporaryPath], {
        stdio: ['pipe', 'inherit', 'inherit', 'pipe'],
    });
    const audioChunks = audioSamples ? [new Uint8Array(audioSamples.buffer)] : [];
    const [[exitCode]] = await Promise.all([
        once(ffmpeg, 'exit'),
        pipeline(generateFrames(source), ffmpeg.stdin as Writable),
        pipeline(audioChunks, ffmpeg.stdio[AUDIO_FILE_DESCRIPTOR] as Writable),
    ]);

    if (exitCode !== 0) {
        throw new Error(`ffmpeg exited with code ${exitCode} for outputPath ${outputPath}`);
    }

    renameSync(temporaryPath, outputPath);
}
