import { createClock, readClock } from './clock';
import { PlayerChannel, type PlayerSource } from './player-channel';

/** Differences below this are measurement noise and are not corrected. */
const DRIFT_TOLERANCE_MS = 15;
/** A follower that is further off than this is seeked; a nearer one changes speed instead. */
const SEEK_DRIFT_MS = 200;
const CATCH_UP_SPEED_RATIO = 0.2;

/**
 * Keeps several players on one clock. The first player, which carries the sound, sets the clock;
 * the others are corrected towards it.
 */
export class PlayerGroup {
    clock = createClock(0, 0);
    private readonly channels: PlayerChannel[];

    constructor(sources: PlayerSource[]) {
        this.channels = sources.map((source) => new PlayerChannel(source));
    }

    async load(): Promise<void> {
        const [leader, ...followers] = this.channels;

        await Promise.all(this.channels.map(({ player }) => player.waitUntilReady()));

        leader.addTimeListener((timeMs) => this.correctClock(timeMs));
        for (const follower of followers) {
            follower.addTimeListener((timeMs) => this.correctFollower(follower, timeMs));
        }
    }

    release(): void {
        this.channels.forEach((channel) => channel.release());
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

    /**
     * Seeks every player to `timeMs` and plays at `rate`; a `rate` of 0 pauses. Sound or a distant
     * keyframe makes a player slow to start, so the others wait for the slowest.
     */
    moveTo(timeMs: number, rate: number): void {
        const maxLatencyMs = Math.max(...this.channels.map((channel) => channel.startLatencyMs));

        this.clock = createClock(timeMs, rate);
        for (const channel of this.channels) {
            channel.moveTo(timeMs, rate, maxLatencyMs - channel.startLatencyMs);
        }
    }

    private correctClock(timeMs: number): void {
        if (Math.abs(timeMs - readClock(this.clock)) > DRIFT_TOLERANCE_MS) {
            this.clock = createClock(timeMs, this.clock.rate);
        }
    }

    private correctFollower(follower: PlayerChannel, timeMs: number): void {
        const { rate } = this.clock;
        const clockTimeMs = readClock(this.clock);
        const driftMs = timeMs - clockTimeMs;

        if (Math.abs(driftMs) <= DRIFT_TOLERANCE_MS) {
            follower.correctSpeed(rate);
        } else if (Math.abs(driftMs) > SEEK_DRIFT_MS && !follower.isSettling) {
            follower.moveTo(clockTimeMs, rate);
        } else {
            follower.correctSpeed(rate * (1 - Math.sign(driftMs) * CATCH_UP_SPEED_RATIO));
        }
    }
}
