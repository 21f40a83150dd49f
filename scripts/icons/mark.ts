import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

/** Coordinates are in thousandths of the icon's side, with the origin at its centre. */
const MARK_SIZE = 1000;
const LIMB_WIDTH = 72;
const HEAD = { x: -44, y: -220, radius: 63 };
const ARMS = 'M -170 -40 Q 90 -90 150 -296';
const TORSO_AND_BACK_LEG = 'M 3 -92 Q 56 90 -104 296';
const FRONT_LEG = 'M 12 50 L 128 136 L 92 296';

const DANCERS = [
    { offsetX: -150, colour: '#ffffff' },
    { offsetX: 164, colour: '#0a0a0a' },
];

/** Draws two dancers in the same pose, centred on the canvas, for an icon `iconSize` pixels wide. */
export function drawMark(context: SKRSContext2D, iconSize: number): void {
    context.translate(context.canvas.width / 2, context.canvas.height / 2);
    context.scale(iconSize / MARK_SIZE, iconSize / MARK_SIZE);
    context.lineWidth = LIMB_WIDTH;
    context.lineCap = 'round';
    context.lineJoin = 'round';

    for (const { offsetX, colour } of DANCERS) {
        context.save();
        context.translate(offsetX, 0);
        context.strokeStyle = colour;
        context.stroke(new Path2D(`${ARMS} ${TORSO_AND_BACK_LEG} ${FRONT_LEG}`));
        context.fillStyle = colour;
        context.beginPath();
        context.arc(HEAD.x, HEAD.y, HEAD.radius, 0, 2 * Math.PI);
        context.fill();
        context.restore();
    }
}
