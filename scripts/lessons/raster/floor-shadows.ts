import type { SKRSContext2D } from '@napi-rs/canvas';
import { MathUtils, type PerspectiveCamera, type Vector3 } from 'three';

import { setCanvasOrigin } from './canvas-origin';
import { fillGlow } from './canvas-shapes';
import { SIDES, type SkeletonPose } from '../rig/skeleton';

const SHADOW_COLOR = '#2c1458';
const BODY_SHADOW = { radiusCm: 58, flattening: 0.18, opacity: 0.26 };
const FOOT_SHADOW = { radiusCm: 13, flattening: 0.36, opacity: 0.7 };
/** A foot's shadow fades out as its toe joint rises between these heights. */
const CONTACT_HEIGHT_M = 0.02;
const CLEARANCE_HEIGHT_M = 0.12;

function drawShadow(
    context: SKRSContext2D,
    camera: PerspectiveCamera,
    position: Vector3,
    { radiusCm, flattening, opacity }: typeof BODY_SHADOW,
): void {
    context.save();
    setCanvasOrigin(context, camera, position.clone().setY(0));
    context.scale(1, flattening);
    context.globalAlpha = opacity;
    fillGlow(context, 0, 0, radiusCm, SHADOW_COLOR);
    context.restore();
}

export function drawFloorShadows(
    context: SKRSContext2D,
    camera: PerspectiveCamera,
    { bones }: SkeletonPose,
): void {
    drawShadow(context, camera, bones.pelvis.position, BODY_SHADOW);

    for (const side of SIDES) {
        const toe = bones[`${side}Toe`].position;
        const contact = 1 - MathUtils.smoothstep(toe.y, CONTACT_HEIGHT_M, CLEARANCE_HEIGHT_M);

        drawShadow(context, camera, toe.clone().lerp(bones[`${side}Foot`].position, 0.25), {
            ...FOOT_SHADOW,
            opacity: FOOT_SHADOW.opacity * contact,
        });
    }
}
