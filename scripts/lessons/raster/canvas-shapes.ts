import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

type FillStyle = SKRSContext2D['fillStyle'];

export type Rectangle = [x: number, y: number, width: number, height: number];

/** `pathData` is in SVG notation. */
export function fillPath(context: SKRSContext2D, pathData: string, fillStyle: FillStyle): void {
    context.fillStyle = fillStyle;
    context.fill(new Path2D(pathData));
}

export function strokePath(
    context: SKRSContext2D,
    pathData: string,
    color: string,
    lineWidth: number,
): void {
    context.strokeStyle = color;
    context.lineWidth = lineWidth;
    context.lineCap = 'round';
    context.lineJoin = 'round';
    context.stroke(new Path2D(pathData));
}

export function fillRectangle(
    context: SKRSContext2D,
    rectangle: Rectangle,
    fillStyle: FillStyle,
    cornerRadius: number | number[] = 0,
): void {
    context.fillStyle = fillStyle;
    context.beginPath();
    context.roundRect(...rectangle, cornerRadius);
    context.fill();
}

export function getEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
    const arc = `A${radiusX} ${radiusY} 0 0 1`;

    return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

export function fillCircle(
    context: SKRSContext2D,
    x: number,
    y: number,
    radius: number,
    fillStyle: FillStyle,
): void {
    fillPath(context, getEllipsePath(x, y, radius), fillStyle);
}

/** Fills a circle that fades out from `color`, which is `#rrggbb` or `#rrggbbaa`. */
export function fillGlow(
    context: SKRSContext2D,
    x: number,
    y: number,
    radius: number,
    color: string,
): void {
    const gradient = context.createRadialGradient(x, y, 0, x, y, radius);

    gradient.addColorStop(0, color);
    gradient.addColorStop(1, `${color.slice(0, 7)}00`);
    fillCircle(context, x, y, radius, gradient);
}

export function createVerticalGradient(
    context: SKRSContext2D,
    topY: number,
    bottomY: number,
    colors: readonly string[],
): FillStyle {
    const gradient = context.createLinearGradient(0, topY, 0, bottomY);

    colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));

    return gradient;
}
