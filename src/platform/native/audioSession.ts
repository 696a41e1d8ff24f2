import {useEffect} from 'react';
import {create} from 'zustand';

const useReservationCount = create(() => 0);

/**
 * Reserves the iOS audio session for recording while the calling component is mounted. Otherwise any mounted player,
 * even a paused one, resets the session's category to playback, which disconnects the microphone.
 */
export function useAudioSessionReservation(): void {
    useEffect(() => {
        useReservationCount.setState(count => count + 1);
        return () => useReservationCount.setState(count => count - 1);
    }, []);
}

export function useIsAudioSessionReserved(): boolean {
    return useReservationCount(count => count > 0);
}
