export function getTimeInDays(dayCount: number): Date {
    return new Date(Date.now() + dayCount * 24 * 60 * 60 * 1000);
}
