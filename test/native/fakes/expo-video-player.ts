import { FakeSharedObject } from './shared-object';

/** expo-video 57's player, with the defaults and faults of both iOS and Android. */
export class FakeExpoVideoPlayer extends FakeSharedObject {
    status = 'loading';
    muted = false;
    audioMixingMode = 'doNotMix';
    preservesPitch = false;
    timeUpdateEventInterval = 0;
    scrubbingModeOptions = { scrubbingModeEnabled: false };
    /** 0 while paused. */
    effectiveRate = 0;
    positionS = 0;
    private defaultRate = 1;
    private scrubTargetS = 0;

    set playbackRate(rate: number) {
        this.defaultRate = rate;
        this.play();
    }

    set currentTime(timeS: number) {
        this.assertNotReleased();

        if (this.scrubbingModeOptions.scrubbingModeEnabled) {
            if (timeS === this.scrubTargetS) {
                return;
            }

            this.scrubTargetS = timeS;
        }

        this.positionS = timeS;
    }

    get currentTime(): number {
        throw new Error('Reading currentTime blocks the JavaScript thread on Android');
    }

    play(): void {
        this.assertNotReleased();
        this.effectiveRate = this.defaultRate;
    }

    pause(): void {
        this.assertNotReleased();
        this.effectiveRate = 0;
    }

    changeStatus(status: string, error?: { message: string }): void {
        this.status = status;
        this.emit('statusChange', { status, error });
    }
}
