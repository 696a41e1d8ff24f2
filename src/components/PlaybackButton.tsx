import type {ReactElement} from 'react';

import {IconButton} from './IconButton';
import type {Playback} from './usePlayback';

interface Props {
    playback: Playback;
}

export function PlaybackButton({playback: {isPlaying, togglePlayback}}: Props): ReactElement {
    return (
        <IconButton
            variant="overlay"
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause video' : 'Play video'}
            onPress={togglePlayback}
        />
    );
}
