import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {getErrorMessage} from '../../entities/ErrorMessage';
import {formatRecipeText, isRecipeTooLong} from '../../entities/Recipe';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useDiscardConfirmation} from '../../navigation/useDiscardConfirmation';
import {useNavigation} from '../../navigation/useNavigation';
import {useIsOffline} from '../../platform/useIsOffline';
import {useUpdateDish} from '../../services/dishes/useDish';
import {useFormDraft} from '../../services/forms/useFormDraft';
import {RecipeFields} from './RecipeFields';

export default function EditRecipe({dishId, recipe}: ScreenProps<'Dishes/EditRecipe'>): ReactElement {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const update = useUpdateDish(dishId);
    const {values: text, hasChanges, changeValues} = useFormDraft(`recipe.${dishId}`, formatRecipeText(recipe));
    useDiscardConfirmation(hasChanges);

    const footer = (
        <>
            {update.isError && <Notice tone="error" message={getErrorMessage(update.error)} />}
            <Button
                title="Save"
                isLoading={update.isPending}
                isDisabled={isOffline || isRecipeTooLong(text)}
                onPress={() => update.mutate({recipe: text}, {onSuccess: navigation.dismissModal})}
            />
        </>
    );

    return (
        <FormScreen offlineDetail="reconnect to save" footer={footer}>
            <RecipeFields text={text} onChange={changeValues} />
        </FormScreen>
    );
}

EditRecipe.options = createScreenOptions({title: 'Recipe'});
