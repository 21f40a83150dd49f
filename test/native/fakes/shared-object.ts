import { EventEmitter } from 'node:events';

/** An Expo shared object: it emits events, and a call after `release` throws. */
export class FakeSharedObject {
    isReleased = false;
    private readonly emitter = new EventEmitter();

    addListener(eventName: string, listener: (payload: object) => void): { remove(): void } {
        this.emitter.on(eventName, listener);

        return { remove: () => this.emitter.off(eventName, listener) };
    }

    emit(eventName: string, payload?: object): void {
        this.emitter.emit(eventName, payload);
    }

    release(): void {
        this.isReleased = true;
    }

    protected assertNotReleased(): void {
        if (this.isReleased) {
            throw new Error('Cannot use shared object that was already released');
        }
    }
}
