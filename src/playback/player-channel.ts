import { clamp } from '@/scoring';
import type { VideoPlayer } from '@/services/video-player';

import { createClock, readClock } from './clock';

/** Seeking to the very end of a file shows no frame on some players. */
const LAST_FRAME_MARGIN_MS = 50;
/** The start latency is measured this long after `play`, which also limits it. */
const START_DURATION_MS = 300;
/** For this long after a seek, a reported position may predate it. */
const SEEK_SETTLING_MS = 1000;
/** How far a report may lie outside the span that the player can have covered since its seek. */
const REPORT_TOLERANCE_MS = 100;

export interface PlayerSource {
    player: VideoPlayer;
    durationMs: number;
}

/** One player of a group. It takes and reports times on the group's timeline. */
export class PlayerChannel {
    readonly player: VideoPlayer;
    /** The player's position minus the group's time. Takes effect at the next `moveTo`. */
    offsetMs = 0;
    /** Wall time from a seek and `play` until the position advances, averaged over recent starts. */
    startLatencyMs = 0;
    private readonly lastFrameMs: number;
    /** Where the player would be had it started without latency. */
    private idealClock = createClock(0, 0);
    private speed = 1;
    private isStarting = false;
    private playTimeoutId?: ReturnType<typeof setTimeout>;

    constructor({ player, durationMs }: PlayerSource) {
        this.player = player;
        this.lastFrameMs = Math.max(durationMs - LAST_FRAME_MARGIN_MS, 0);
    }

    get isSettling(): boolean {
        return this.elapsedMs < SEEK_SETTLING_MS;
    }

    /** Reports only current positions of a playing player. */
    addTimeListener(listener: (timeMs: number) => void): void {
        this.player.addTimeListener((positionMs) => {
            if (this.isCurrentPosition(positionMs)) {
                this.measureStartLatency(positionMs);
                listener(positionMs - this.offsetMs);
            }
        });
    }

    /** Seeks, then plays at `rate` after `playDelayMs`. Past its end, it holds the last frame. */
    moveTo(timeMs: number, rate: number, playDelayMs = 0): void {
        const positionMs = clamp(timeMs + this.offsetMs, 0, this.lastFrameMs);

        clearTimeout(this.playTimeoutId);
        this.isStarting = rate > 0 && positionMs < this.lastFrameMs;
        this.idealClock = {
            timeMs: positionMs,
            anchoredAtMs: Date.now() + playDelayMs,
            rate: this.isStarting ? rate : 0,
        };

        if (!this.isStarting || playDelayMs > 0) {
            this.player.pause();
        }
        this.player.seekTo(positionMs);
        if (this.isStarting) {
            this.setSpeed(rate);
            this.playAfter(playDelayMs);
        }
    }

    /** Ignored while the player is starting, because it would distort `startLatencyMs`. */
    correctSpeed(speed: number): void {
        if (!this.isStarting) {
            this.setSpeed(speed);
        }
    }

    release(): void {
        clearTimeout(this.playTimeoutId);
        this.player.release();
    }

    private get elapsedMs(): number {
        return Date.now() - this.idealClock.anchoredAtMs;
    }

    private playAfter(delayMs: number): void {
        if (delayMs > 0) {
            this.playTimeoutId = setTimeout(() => this.player.play(), delayMs);
        } else {
            this.player.play();
        }
    }

    private setSpeed(speed: number): void {
        if (speed !== this.speed) {
            this.speed = speed;
            this.player.setSpeed(speed);
        }
    }

    private isCurrentPosition(positionMs: number): boolean {
        const isPlaying = this.idealClock.rate > 0 && positionMs < this.lastFrameMs;
        const isReachable =
            positionMs >= this.idealClock.timeMs - REPORT_TOLERANCE_MS &&
            positionMs <= readClock(this.idealClock) + REPORT_TOLERANCE_MS;

        return isPlaying && (isReachable || !this.isSettling);
    }

    private measureStartLatency(positionMs: number): void {
        if (this.isStarting && this.elapsedMs >= START_DURATION_MS) {
            const latencyMs = (readClock(this.idealClock) - positionMs) / this.idealClock.rate;

            this.isStarting = false;
            this.startLatencyMs =
                (this.startLatencyMs + clamp(latencyMs, 0, START_DURATION_MS)) / 2;
        }
    }
}
