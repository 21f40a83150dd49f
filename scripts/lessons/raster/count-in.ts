import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { MathUtils, type PerspectiveCamera, Vector3 } from 'three';

import { setCanvasOrigin } from './canvas-origin';
import { fillCircle, fillGlow, fillPath } from './canvas-shapes';

/** Dancers count in on the end of an eight-count: "5, 6, 7, 8". */
const LAST_COUNT = 8;
/** Beside the head, where the app's crop to the dancer keeps the bubble in view. */
const BUBBLE_POSITION = new Vector3(0.38, 1.72, 0);
const BUBBLE_RADIUS_CM = 14;
const PULSE_SCALE = 1.16;
const PULSE_BEATS = 0.4;

GlobalFonts.registerFromPath(
    require.resolve('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
    'Inter',
);

/** Draws a speech bubble with the count, `remainingBeats` before the choreography starts. */
export function drawCountIn(
    context: SKRSContext2D,
    camera: PerspectiveCamera,
    remainingBeats: number,
): void {
    const count = LAST_COUNT + 1 - remainingBeats;
    const scale = MathUtils.lerp(PULSE_SCALE, 1, MathUtils.smoothstep(count % 1, 0, PULSE_BEATS));

    context.save();
    setCanvasOrigin(context, camera, BUBBLE_POSITION);
    context.scale(scale, scale);
    fillGlow(context, 0, 2, 1.45 * BUBBLE_RADIUS_CM, '#2c145870');
    fillCircle(context, 0, 0, BUBBLE_RADIUS_CM, '#fff');
    fillPath(context, 'M-13 2L-18 10L-8 10Z', '#fff');
    context.font = '20px Inter';
    context.textAlign = 'center';
    context.fillStyle = '#2b1730';
    context.fillText(String(Math.floor(count)), 0, 7.2);
    context.restore();
}
