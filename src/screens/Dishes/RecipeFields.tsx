import type {ReactElement} from 'react';

import {TextField} from '../../components/TextField';
import {MAX_RECIPE_LENGTHS, type RecipeText, validateRecipeField} from '../../entities/Recipe';

interface Props {
    text: RecipeText;
    onChange: (text: RecipeText) => void;
}

const FIELDS = [
    {name: 'ingredients', label: 'Ingredients', placeholder: '4 eggs\n1 can of tomatoes', hint: 'One per line.'},
    {
        name: 'method',
        label: 'Method',
        placeholder: 'Simmer the tomatoes until thick.\nCrack in the eggs and cover.',
        hint: 'One step per line. Paste from anywhere: we tidy up bullets and numbers.',
    },
] as const;

export function RecipeFields({text, onChange}: Props): ReactElement {
    return (
        <>
            {FIELDS.map(({name, ...fieldProps}) => (
                <TextField
                    key={name}
                    {...fieldProps}
                    value={text[name]}
                    maxGraphemes={MAX_RECIPE_LENGTHS[name]}
                    error={validateRecipeField(text, name)}
                    multiline
                    onChangeText={value => onChange({...text, [name]: value})}
                />
            ))}
        </>
    );
}
