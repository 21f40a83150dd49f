import { FakeSharedObject } from './shared-object';

/** expo-audio 57's player. The system pauses and resumes it through the same methods. */
export class FakeExpoAudioPlayer extends FakeSharedObject {
    isLoaded = false;
    paused = true;
    loop = false;
    currentTime = 0;

    play(): void {
        this.paused = false;
        this.emitStatus();
    }

    pause(): void {
        this.paused = true;
        this.emitStatus();
    }

    async seekTo(timeS: number): Promise<void> {
        this.currentTime = timeS;
    }

    remove(): void {
        this.assertNotReleased();
    }

    finishLoading(error?: string): void {
        this.isLoaded = !error;
        this.emitStatus(error);
    }

    private emitStatus(error: string | null = null): void {
        this.assertNotReleased();
        this.emit('playbackStatusUpdate', {
            isLoaded: this.isLoaded,
            playing: !this.paused,
            error,
        });
    }
}
