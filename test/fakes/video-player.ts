import { createClock, readClock } from '@/playback/clock';
import type { VideoPlayer } from '@/services/video-player';

const TIME_UPDATE_INTERVAL_MS = 50;

/** Advances with Jest's clock. As on Android, it reports its position while paused too. */
export class FakeVideoPlayer implements VideoPlayer {
    isPlaying = false;
    isMuted = true;
    isReleased = false;
    speed = 1;
    /** Actual speed over requested speed; below 1 simulates a decoder that cannot keep up. */
    speedAccuracy = 1;
    seekCount = 0;
    private isScrubbing = false;
    private clock = createClock(0, 0);
    private readonly timeListeners = new Set<(timeMs: number) => void>();
    private readonly intervalId = setInterval(
        () => this.reportTime(this.timeMs),
        TIME_UPDATE_INTERVAL_MS,
    );

    constructor(
        readonly durationMs: number,
        private readonly isPlayable = true,
    ) {}

    View = () => null;

    get timeMs() {
        return Math.min(readClock(this.clock), this.durationMs);
    }

    async waitUntilReady() {
        if (!this.isPlayable) {
            throw new Error('isPlayable is false');
        }
    }

    play() {
        this.isPlaying = true;
        this.restartClock();
    }

    pause() {
        this.isPlaying = false;
        this.restartClock();
    }

    seekTo(timeMs: number) {
        this.seekCount += 1;
        this.restartClock(timeMs);
    }

    setSpeed(speed: number) {
        this.speed = speed;
        this.restartClock();
    }

    setMuted(isMuted: boolean) {
        this.isMuted = isMuted;
    }

    setScrubbing(isScrubbing: boolean) {
        this.isScrubbing = isScrubbing;
        this.restartClock();
    }

    addTimeListener(listener: (timeMs: number) => void) {
        this.timeListeners.add(listener);
    }

    release() {
        this.pause();
        this.isReleased = true;
        clearInterval(this.intervalId);
    }

    reportTime(timeMs: number) {
        this.timeListeners.forEach((listener) => listener(timeMs));
    }

    /** Falls behind, as after buffering. */
    stall(durationMs: number) {
        this.restartClock(this.timeMs - durationMs);
    }

    private restartClock(timeMs = this.timeMs) {
        const isRunning = this.isPlaying && !this.isScrubbing;

        this.clock = createClock(timeMs, isRunning ? this.speed * this.speedAccuracy : 0);
    }
}
