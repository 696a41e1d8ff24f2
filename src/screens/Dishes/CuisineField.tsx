import {type ReactElement, useState} from 'react';

import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {Field} from '../../components/Field';
import {CUISINE_TAGS, type CuisineTag, formatTag, MAX_TAG_COUNT} from '../../entities/CuisineTag';

interface Props {
    tags: CuisineTag[];
    onChange: (tags: CuisineTag[]) => void;
}

const SUGGESTED_TAGS: CuisineTag[] = ['italian', 'baking', 'comfort'];

export function CuisineField({tags, onChange}: Props): ReactElement {
    const [isExpanded, setIsExpanded] = useState(false);
    const shownTags = new Set([...SUGGESTED_TAGS, ...(isExpanded ? CUISINE_TAGS : tags)]);

    return (
        <Field label="Cuisine" counter={{count: tags.length, limit: MAX_TAG_COUNT}}>
            <ChipRow isWrapping>
                {[...shownTags].map(tag => {
                    const isSelected = tags.includes(tag);
                    return (
                        <Chip
                            key={tag}
                            role="checkbox"
                            label={formatTag(tag)}
                            isSelected={isSelected}
                            isDisabled={!isSelected && tags.length >= MAX_TAG_COUNT}
                            onPress={() => onChange(isSelected ? tags.filter(other => other !== tag) : [...tags, tag])}
                        />
                    );
                })}
                <Chip label={isExpanded ? 'Fewer' : 'More…'} onPress={() => setIsExpanded(!isExpanded)} />
            </ChipRow>
        </Field>
    );
}
