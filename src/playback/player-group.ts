import { clamp } from '@/scoring';
import type { VideoPlayer } from '@/services/video-player';

import { type Clock, createClock, readClock } from './clock';

/** Differences below this are measurement noise and are not corrected. */
const DRIFT_TOLERANCE_MS = 15;
/** A follower that is further off than this is seeked; a nearer one changes speed instead. */
const SEEK_DRIFT_MS = 200;
const CATCH_UP_SPEED_RATIO = 0.15;
/** For this long after a seek, reports may predate it and no corrective seek is made. */
const SEEK_SETTLING_MS = 1000;
/** Seeking to the very end of a file shows no frame on some players. */
const LAST_FRAME_MARGIN_MS = 50;

export interface PlayerSource {
    player: VideoPlayer;
    durationMs: number;
}

interface Channel {
    player: VideoPlayer;
    lastFrameMs: number;
    /** The player is at the group's time plus this. */
    offsetMs: number;
    /** Where the player would be had its latest seek taken no time. */
    seekClock: Clock;
    speed: number;
}

/**
 * Keeps several players on one clock. The first player, which carries the sound, sets the clock;
 * the others are corrected towards it.
 */
export class PlayerGroup {
    clock = createClock(0, 0);
    private readonly channels: Channel[];

    constructor(sources: PlayerSource[]) {
        this.channels = sources.map(({ player, durationMs }) => ({
            player,
            lastFrameMs: Math.max(durationMs - LAST_FRAME_MARGIN_MS, 0),
            offsetMs: 0,
            seekClock: this.clock,
            speed: 1,
        }));
    }

    async load(): Promise<void> {
        await Promise.all(this.channels.map(({ player }) => player.waitUntilReady()));

        for (const channel of this.channels) {
            channel.player.addTimeListener((positionMs) =>
                this.handlePosition(channel, positionMs),
            );
        }
    }

    release(): void {
        this.channels.forEach(({ player }) => player.release());
    }

    /** Takes effect at the next `moveTo`. */
    setOffsets(offsetsMs: number[]): void {
        this.channels.forEach((channel, index) => {
            channel.offsetMs = offsetsMs[index];
        });
    }

    setScrubbing(isScrubbing: boolean): void {
        this.channels.forEach(({ player }) => player.setScrubbing(isScrubbing));
    }

    /** Seeks every player to `timeMs` and plays at `rate`; a `rate` of 0 pauses. */
    moveTo(timeMs: number, rate: number): void {
        this.clock = createClock(timeMs, rate);
        this.channels.forEach((channel) => this.seekChannel(channel));
    }

    private seekChannel(channel: Channel): void {
        const { player, lastFrameMs, offsetMs } = channel;
        const positionMs = clamp(readClock(this.clock) + offsetMs, 0, lastFrameMs);
        const rate = positionMs < lastFrameMs ? this.clock.rate : 0;

        channel.seekClock = createClock(positionMs, rate);

        if (rate === 0) {
            player.pause();
            player.seekTo(positionMs);
        } else {
            player.seekTo(positionMs);
            this.setChannelSpeed(channel, rate);
            player.play();
        }
    }

    private setChannelSpeed(channel: Channel, speed: number): void {
        if (speed !== channel.speed) {
            channel.speed = speed;
            channel.player.setSpeed(speed);
        }
    }

    private handlePosition(channel: Channel, positionMs: number): void {
        const { seekClock, lastFrameMs, offsetMs } = channel;
        const isSettling = Date.now() - seekClock.anchoredAtMs < SEEK_SETTLING_MS;
        const isReachableSinceSeek =
            positionMs >= seekClock.timeMs - DRIFT_TOLERANCE_MS &&
            positionMs <= readClock(seekClock) + SEEK_DRIFT_MS;

        if (
            seekClock.rate === 0 ||
            positionMs >= lastFrameMs ||
            (isSettling && !isReachableSinceSeek)
        ) {
            return;
        }

        const { rate } = this.clock;
        const driftMs = positionMs - offsetMs - readClock(this.clock);

        if (Math.abs(driftMs) <= DRIFT_TOLERANCE_MS) {
            this.setChannelSpeed(channel, rate);
        } else if (channel === this.channels[0]) {
            this.clock = createClock(positionMs - offsetMs, rate);
        } else if (Math.abs(driftMs) > SEEK_DRIFT_MS && !isSettling) {
            this.seekChannel(channel);
        } else {
            this.setChannelSpeed(channel, rate * (1 - Math.sign(driftMs) * CATCH_UP_SPEED_RATIO));
        }
    }
}
