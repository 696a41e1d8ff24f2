/** Delivers each emitted value to the current listeners. */
export class EventChannel<TValue> {
    private readonly listeners = new Set<(value: TValue) => void>();

    /** Returns a function that removes `listener`. */
    subscribe(listener: (value: TValue) => void): () => void {
        this.listeners.add(listener);
        return () => {
            this.listeners.delete(listener);
        };
    }

    emit(value: TValue): void {
        [...this.listeners].forEach(listener => listener(value));
    }
}
