import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

/** Coordinates are in thousandths of the icon's side, with the origin at its centre. */
const MARK_SIZE = 1000;
const LIMB_WIDTH = 72;
const HEAD = { x: -44, y: -220, radius: 63 };
const ARMS = 'M -170 -40 Q 90 -90 150 -296';
const TORSO_AND_BACK_LEG = 'M 3 -92 Q 56 90 -104 296';
const FRONT_LEG = 'M 12 50 L 128 136 L 92 296';

const DANCERS = [
    { offsetX: -150, color: '#ffffff' },
    { offsetX: 164, color: '#0a0a0a' },
];

/** Draws two dancers in the same pose, centred on the canvas, for an icon `iconSizePx` pixels wide. */
export function drawMark(context: SKRSContext2D, iconSizePx: number): void {
    context.translate(context.canvas.width / 2, context.canvas.height / 2);
    context.scale(iconSizePx / MARK_SIZE, iconSizePx / MARK_SIZE);
    context.lineWidth = LIMB_WIDTH;
    context.lineCap = 'round';
    context.lineJoin = 'round';

    for (const { offsetX, color } of DANCERS) {
        context.save();
        context.translate(offsetX, 0);
        context.strokeStyle = color;
        context.stroke(new Path2D(`${ARMS} ${TORSO_AND_BACK_LEG} ${FRONT_LEG}`));
        context.fillStyle = color;
        context.beginPath();
        context.arc(HEAD.x, HEAD.y, HEAD.radius, 0, 2 * Math.PI);
        context.fill();
        context.restore();
    }
}
