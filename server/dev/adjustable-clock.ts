import {Clock} from '../src/common/clock.js';

export class AdjustableClock extends Clock {
    private offsetMs = 0;
    private frozenAt: Date | undefined;

    override getNow(): Date {
        return this.frozenAt ?? new Date(Date.now() + this.offsetMs);
    }

    /** The clock keeps running from `instant`. */
    setTime(instant: Date | string): void {
        this.frozenAt = undefined;
        this.offsetMs = new Date(instant).getTime() - Date.now();
    }

    /** The clock stands still at `instant`, for tests of exact boundaries. */
    freezeTime(instant: Date | string): void {
        this.frozenAt = new Date(instant);
    }

    advanceTime(durationMs: number): void {
        this.offsetMs += durationMs;
        this.frozenAt &&= new Date(this.frozenAt.getTime() + durationMs);
    }

    resetTime(): void {
        this.setTime(new Date());
    }
}
