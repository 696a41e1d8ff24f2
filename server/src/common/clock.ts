/** The only source of the current time, in SQL too: pass `getNow()` as a parameter instead of calling `now()`. */
export class Clock {
    getNow(): Date {
        return new Date();
    }
}
