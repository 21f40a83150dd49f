import type { Joints } from '@/scoring';

import { createPersonSelector } from './person-selector';

function createBody(x: number, height: number, c = 0.9): Joints {
    return { nose: { x, y: 0.5 - height / 2, c }, leftAnkle: { x, y: 0.5 + height / 2, c } };
}

function repeatValue<Value>(value: Value, count: number): Value[] {
    return Array(count).fill(value);
}

/** Returns the selection for each frame of a 16:9 video sampled at 10 fps. */
function selectPeople(frames: Joints[][]): (Joints | null)[] {
    const selectPerson = createPersonSelector();

    return frames.map((bodies, index) =>
        selectPerson({ bodies, aspectRatio: 16 / 9 }, index * 100),
    );
}

const dancer = createBody(0.5, 0.5);
const bystander = createBody(0.8, 0.3);

test('selects nobody in an empty frame', () => {
    expect(selectPeople([[]])).toEqual([null]);
});

test('starts with the largest body', () => {
    expect(selectPeople([[bystander, dancer]])).toEqual([dancer]);
});

test('starts with the central dancer in a line of similar sizes', () => {
    expect(selectPeople([[createBody(0.2, 0.55), dancer, createBody(0.8, 0.55)]])).toEqual([
        dancer,
    ]);
});

test('ignores a body whose joints all have low confidence', () => {
    expect(selectPeople([[createBody(0.5, 0.9, 0.1), dancer]])).toEqual([dancer]);
});

test('keeps the dancer who crouches beside a taller neighbour', () => {
    const neighbour = createBody(0.6, 0.5);
    const crouchingDancer = createBody(0.5, 0.35);
    const frames = [[dancer, neighbour], ...repeatValue([neighbour, crouchingDancer], 30)];

    expect(selectPeople(frames).at(-1)).toBe(crouchingDancer);
});

test('follows a dancer who crosses the frame in 1 s', () => {
    const positions = Array.from({ length: 10 }, (_, index) => createBody(0.1 + index * 0.09, 0.5));

    expect(selectPeople(positions.map((body) => [body]))).toEqual(positions);
});

test('does not substitute a bystander while the dancer is briefly undetected', () => {
    const frames = [[dancer, bystander], [bystander], [bystander, dancer]];

    expect(selectPeople(frames)).toEqual([dancer, null, dancer]);
});

test('selects another person after the dancer has been absent for 500 ms', () => {
    const frames = [[dancer], ...repeatValue([bystander], 6)];

    expect(selectPeople(frames)).toEqual([dancer, ...repeatValue(null, 5), bystander]);
});

test('ignores someone who passes close to the camera for 1 s', () => {
    const frames = [[dancer], ...repeatValue([createBody(0.4, 0.98), dancer], 10)];

    expect(selectPeople(frames)).toEqual(repeatValue(dancer, 11));
});

test('switches from a bystander to a dancer who enters and stays', () => {
    const frames = [[bystander], ...repeatValue([bystander, dancer], 11)];

    expect(selectPeople(frames).at(-1)).toBe(dancer);
});
