import {useState} from 'react';

import {useReduceMotion} from './accessibilitySettings';

export interface Playback {
    isPlaying: boolean;
    togglePlayback(): void;
}

/** A video starts by itself, except with Reduce Motion. */
export function usePlayback(): Playback {
    const isMotionReduced = useReduceMotion();
    const [isPlaybackRequested, setIsPlaybackRequested] = useState<boolean>();
    const isPlaying = isPlaybackRequested ?? !isMotionReduced;

    return {isPlaying, togglePlayback: () => setIsPlaybackRequested(!isPlaying)};
}
