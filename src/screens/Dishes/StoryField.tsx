import type {ReactElement} from 'react';

import {TextField} from '../../components/TextField';
import {MAX_STORY_LENGTH} from '../../entities/DishText';

interface Props {
    value: string;
    error: string | undefined;
    onChange: (story: string) => void;
}

export function StoryField({value, error, onChange}: Props): ReactElement {
    return (
        <TextField
            label="Story"
            placeholder="How did you make it, and who was it for?"
            value={value}
            maxGraphemes={MAX_STORY_LENGTH}
            error={error}
            multiline
            onChangeText={onChange}
        />
    );
}
