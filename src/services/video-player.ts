import type { ComponentType } from 'react';

/** Plays one video file. A new player is paused and muted, at 0 ms and speed 1. */
export interface VideoPlayer {
    /** Shows the video, scaled to cover its parent. */
    View: ComponentType;
    /** Rejects when the file cannot be played. Commands take effect only after it resolves. */
    waitUntilReady(): Promise<void>;
    play(): void;
    pause(): void;
    seekTo(timeMs: number): void;
    /** Does not start a paused player. */
    setSpeed(speed: number): void;
    setMuted(isMuted: boolean): void;
    /** Optimises the player for frequent seeks. Playback requires it to be off. */
    setScrubbing(isScrubbing: boolean): void;
    /** Reports the position several times a second; some platforms do so while paused too. */
    addTimeListener(listener: (timeMs: number) => void): void;
    /** Frees the decoder. Later commands are ignored. */
    release(): void;
}
