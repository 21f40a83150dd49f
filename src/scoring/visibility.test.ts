import { hasPerson } from './visibility';
import { createDanceTrack, mapJoints, removeJoints } from '../../test/tracks';

const dance = createDanceTrack({ durationMs: 10_000 });

test('has a person when exactly 80% of the frames are empty', () => {
    expect(hasPerson(removeJoints(dance, { endMs: 8000 }))).toBe(true);
});

test('has no person when 81% of the frames are empty', () => {
    expect(hasPerson(removeJoints(dance, { endMs: 8100 }))).toBe(false);
});

test('has no person when every joint has low confidence', () => {
    expect(hasPerson(mapJoints(dance, (joint) => ({ ...joint, c: 0.2 })))).toBe(false);
});

test('has no person without frames', () => {
    expect(hasPerson(createDanceTrack({ durationMs: 0 }))).toBe(false);
});
