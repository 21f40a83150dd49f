/** Loops one song. A new player is paused. */
export interface SongPlayer {
    play(): void;
    pause(): void;
    release(): void;
}

export type AudioCue = 'tick' | 'start';

export interface Audio {
    /**
     * Rejects when the song cannot be played. `onSystemPause` reports a pause that the app did not
     * request, as on iOS after a call or when headphones disconnect.
     */
    loadSong(songUri: string, onSystemPause: () => void): Promise<SongPlayer>;
    playCue(cue: AudioCue): void;
    /** Configures the audio session so that the microphone works while a video plays. */
    setRecordingMode(isRecording: boolean): Promise<void>;
}
