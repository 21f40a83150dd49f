import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { clamp, SAMPLE_INTERVAL_MS, type TimeRange } from '@/scoring';

import { type Clock, createClock, readClock } from './clock';
import {
    createDisabledLoop,
    createLoopAround,
    fitLoopToRange,
    getLoopSection,
    type LoopRange,
} from './loop-range';
import type { PlaybackSpeed } from './options';
import { PlayedFrames } from './played-frames';
import type { PlayerSource } from './player-channel';
import { PlayerGroup } from './player-group';

const TICK_INTERVAL_MS = 25;

export interface Timeline {
    /** The span within which the playhead moves. */
    range: TimeRange;
    /** For each player, its position minus the playhead's. */
    offsetsMs: number[];
}

export interface PlaybackOptions extends Timeline {
    startMs: number;
    speed: PlaybackSpeed;
}

export interface PlaybackState {
    status: 'loading' | 'ready' | 'failed' | 'released';
    isPlaying: boolean;
    isScrubbing: boolean;
    speed: PlaybackSpeed;
    range: TimeRange;
    loop: LoopRange;
    /** Changes only on a command or a correction; animations extrapolate from it. */
    clock: Clock;
    /** The playhead, rounded to the nearest pose sample. */
    sampleTimeMs: number;
}

export function roundToSample(timeMs: number): number {
    return Math.round(timeMs / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS;
}

/** The span that playback repeats or runs to the end of. */
export function getPlayRange({ loop, range }: PlaybackState): TimeRange {
    return getLoopSection(loop) ?? range;
}

/** The transport of one or more synchronised players: play, seek, speed and the A-B loop. */
export class PlaybackController {
    readonly store: StoreApi<PlaybackState>;
    readonly playedFrames = new PlayedFrames();
    private readonly players: PlayerGroup;
    private tickIntervalId?: ReturnType<typeof setInterval>;
    private playedUntilMs = 0;

    constructor(sources: PlayerSource[], { range, offsetsMs, startMs, speed }: PlaybackOptions) {
        this.players = new PlayerGroup(sources);
        this.players.setOffsets(offsetsMs);
        this.store = createStore<PlaybackState>(() => ({
            status: 'loading',
            isPlaying: false,
            isScrubbing: false,
            speed,
            range,
            loop: createDisabledLoop(range),
            clock: createClock(startMs, 0),
            sampleTimeMs: roundToSample(startMs),
        }));
    }

    /** Commands given earlier are kept, and reach the players when this resolves. */
    async load(): Promise<void> {
        const status = await this.players.load().then(
            () => 'ready' as const,
            () => 'failed' as const,
        );

        if (this.state.status === 'loading') {
            this.applyState({ status });
        }
    }

    release(): void {
        this.applyState({ status: 'released', isPlaying: false });
        this.players.release();
    }

    play(): void {
        const { startMs, endMs } = getPlayRange(this.state);
        const isInRange = this.timeMs >= startMs && this.timeMs < endMs;

        this.applyState({ isPlaying: true }, isInRange ? this.timeMs : startMs);
    }

    pause(): void {
        if (this.state.isPlaying) {
            this.applyState({ isPlaying: false });
        }
    }

    seekTo(timeMs: number): void {
        this.applyState({}, timeMs);
    }

    stepFrame(direction: 1 | -1): void {
        this.applyState(
            { isPlaying: false },
            this.state.sampleTimeMs + direction * SAMPLE_INTERVAL_MS,
        );
    }

    /** Playback is suspended while scrubbing and continues afterwards. */
    setScrubbing(isScrubbing: boolean): void {
        this.players.setScrubbing(isScrubbing);
        this.applyState({ isScrubbing });
    }

    setSpeed(speed: PlaybackSpeed): void {
        this.applyState({ speed });
    }

    setLoop(loop: LoopRange): void {
        this.store.setState({ loop });
    }

    playLoopAround(tMs: number): void {
        const loop = createLoopAround(tMs, this.state.range);

        this.applyState({ loop, isPlaying: true }, loop.aMs);
    }

    setTimeline({ range, offsetsMs }: Timeline): void {
        const isLoopUnset = shallow(this.state.loop, createDisabledLoop(this.state.range));
        const loop = isLoopUnset
            ? createDisabledLoop(range)
            : fitLoopToRange(this.state.loop, range);

        this.players.setOffsets(offsetsMs);
        this.applyState({ range, loop });
    }

    private get state(): PlaybackState {
        return this.store.getState();
    }

    private get timeMs(): number {
        const { clock } = this.state;

        // A running clock passes the end between two ticks.
        return Math.min(readClock(clock), Math.max(getPlayRange(this.state).endMs, clock.timeMs));
    }

    /** Merges `changes` into the state and makes the players follow it from `timeMs`. */
    private applyState(changes: Partial<PlaybackState>, timeMs = this.timeMs): void {
        const { status, isPlaying, isScrubbing, speed, range } = { ...this.state, ...changes };
        const isRunning = status === 'ready' && isPlaying && !isScrubbing;
        const clock = createClock(clamp(timeMs, range.startMs, range.endMs), isRunning ? speed : 0);

        clearInterval(this.tickIntervalId);
        if (isRunning) {
            this.tickIntervalId = setInterval(() => this.handleTick(), TICK_INTERVAL_MS);
        }
        if (status === 'ready') {
            this.players.moveTo(clock.timeMs, clock.rate);
        }

        this.playedUntilMs = clock.timeMs;
        this.store.setState({ ...changes, clock, sampleTimeMs: roundToSample(clock.timeMs) });
    }

    private handleTick(): void {
        const { clock } = this.players;
        const { startMs, endMs } = getPlayRange(this.state);
        const timeMs = Math.min(readClock(clock), endMs);

        if (timeMs > this.playedUntilMs) {
            this.playedFrames.addSpan(this.playedUntilMs, timeMs);
            this.playedUntilMs = timeMs;
        }

        if (this.playedUntilMs >= startMs && timeMs < endMs) {
            this.store.setState({ clock, sampleTimeMs: roundToSample(this.playedUntilMs) });
        } else if (this.state.loop.enabled) {
            this.seekTo(startMs);
        } else {
            this.applyState({ isPlaying: false }, endMs);
        }
    }
}
