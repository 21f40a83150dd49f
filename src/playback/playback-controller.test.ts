import { PlaybackController } from './playback-controller';
import { FakeVideoPlayer } from '../../test/fakes/video-player';

const DURATION_MS = 10_000;

function createController(offsetsMs = [0, 0]) {
    const [leader, follower] = offsetsMs.map(() => new FakeVideoPlayer(DURATION_MS));
    const controller = new PlaybackController(
        [leader, follower].map((player) => ({ player, durationMs: DURATION_MS })),
        { range: { startMs: 0, endMs: DURATION_MS }, offsetsMs, startMs: 0, speed: 1 },
    );

    return { controller, leader, follower };
}

async function createPlayingController(playedMs: number, offsetsMs?: number[]) {
    const created = createController(offsetsMs);

    await created.controller.load();
    created.controller.play();
    jest.advanceTimersByTime(playedMs);

    return created;
}

beforeEach(() => jest.useFakeTimers());

test('applies a command that was given while the players were loading', async () => {
    const { controller, follower } = createController();

    controller.playLoopAround(5000);
    await controller.load();

    expect(follower).toMatchObject({ isPlaying: true, timeMs: 3500 });
});

test('does not start paused players on a speed change', async () => {
    const { controller, leader } = createController();

    await controller.load();
    controller.setSpeed(0.5);

    expect(leader.isPlaying).toBe(false);
});

test('changes the speed of both players during playback', async () => {
    const { controller, leader, follower } = await createPlayingController(1000);

    controller.setSpeed(0.5);
    jest.advanceTimersByTime(1000);

    expect([leader.timeMs, follower.timeMs]).toEqual([1500, 1500]);
});

test('closes a small drift without a seek', async () => {
    const { leader, follower } = await createPlayingController(2000);
    const { seekCount } = follower;

    follower.stall(100);
    jest.advanceTimersByTime(1000);

    expect(Math.abs(leader.timeMs - follower.timeMs)).toBeLessThanOrEqual(15);
    expect(follower.seekCount).toBe(seekCount);
});

test('closes a large drift at once', async () => {
    const { follower } = await createPlayingController(2000);

    follower.stall(800);
    jest.advanceTimersByTime(100);

    expect(follower.timeMs).toBe(2100);
});

test('seeks a player that cannot keep up at most once a second', async () => {
    const { follower } = await createPlayingController(1000);
    const { seekCount } = follower;

    follower.speedAccuracy = 0.3;
    follower.stall(0);
    jest.advanceTimersByTime(5000);

    expect(follower.seekCount - seekCount).toBe(5);
});

test('follows the first player when it stalls', async () => {
    const { leader, follower } = await createPlayingController(2000);

    leader.stall(800);
    jest.advanceTimersByTime(100);

    expect([leader.timeMs, follower.timeMs]).toEqual([1300, 1300]);
});

test('learns to hold one player back while the other is slow to start', async () => {
    const { controller, leader, follower } = await createPlayingController(0);

    for (let restartIndex = 0; restartIndex < 5; restartIndex++) {
        jest.advanceTimersByTime(1000);
        controller.seekTo(2000);
        leader.stall(100);
        jest.advanceTimersByTime(150);
    }

    expect(Math.abs(leader.timeMs - follower.timeMs)).toBeLessThan(10);
});

test('does not start a held-back player after a pause', async () => {
    const { controller, leader, follower } = await createPlayingController(0);

    leader.stall(100);
    jest.advanceTimersByTime(1000);
    controller.seekTo(2000);
    controller.pause();
    jest.advanceTimersByTime(1000);

    expect(follower.isPlaying).toBe(false);
});

test('ignores a position that was reported before the latest seek', async () => {
    const { controller, leader } = await createPlayingController(5000);

    controller.seekTo(1000);
    leader.reportTime(5000);
    jest.advanceTimersByTime(25);

    expect(controller.store.getState().sampleTimeMs).toBe(1000);
});

test('plays on when the first player, ahead by a delay, has ended', async () => {
    const { leader, follower } = await createPlayingController(9000, [2000, 0]);

    expect([leader.timeMs, follower.timeMs]).toEqual([10_000, 9000]);
});

test('restarts from the beginning when played at the end', async () => {
    const { controller, follower } = await createPlayingController(11_000);

    controller.play();
    jest.advanceTimersByTime(500);

    expect(follower.timeMs).toBe(500);
});

test('repeats a loop whose B is the end of the video', async () => {
    const { controller, follower } = await createPlayingController(0);

    controller.playLoopAround(9500);
    jest.advanceTimersByTime(2500);

    expect(follower.timeMs).toBe(8500);
});

test('resumes playback after scrubbing', async () => {
    const { controller, follower } = await createPlayingController(1000);

    controller.setScrubbing(true);
    controller.seekTo(6000);
    jest.advanceTimersByTime(2000);
    controller.setScrubbing(false);
    jest.advanceTimersByTime(500);

    expect(follower.timeMs).toBe(6500);
});

test('publishes the playhead 10 times a second', async () => {
    const { controller } = await createPlayingController(0);
    const sampleTimes = new Set();

    controller.store.subscribe(
        (state) => state.sampleTimeMs > 0 && sampleTimes.add(state.sampleTimeMs),
    );
    jest.advanceTimersByTime(1000);

    expect(sampleTimes.size).toBe(10);
});
