import {type ReactElement, useState} from 'react';

import {ExpansionIcon} from '../../components/ExpansionIcon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {formatRecipeText, type RecipeText} from '../../entities/Recipe';
import {RecipeFields} from './RecipeFields';

interface Props {
    /** Undefined while both fields are empty. */
    text: RecipeText | undefined;
    error: string | undefined;
    onChange: (text: RecipeText | undefined) => void;
}

export function CollapsibleRecipeFields({text, error, onChange}: Props): ReactElement {
    const [isExpanded, setIsExpanded] = useState(text !== undefined);

    return (
        <>
            <RowGroup>
                <ListRow
                    icon="notebook-pen"
                    title={text ? 'Your recipe' : 'Add a recipe'}
                    subtitle="Optional, hidden in duels"
                    trailing={<ExpansionIcon isExpanded={isExpanded} />}
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            </RowGroup>
            {error !== undefined && <Notice tone="error" message={error} />}
            {isExpanded && (
                <RecipeFields
                    text={text ?? formatRecipeText(null)}
                    onChange={newText => onChange(newText.ingredients || newText.method ? newText : undefined)}
                />
            )}
        </>
    );
}
