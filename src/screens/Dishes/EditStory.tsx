import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {validateStory} from '../../entities/DishText';
import {getErrorMessage} from '../../entities/ErrorMessage';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useDiscardConfirmation} from '../../navigation/useDiscardConfirmation';
import {useNavigation} from '../../navigation/useNavigation';
import {useIsOffline} from '../../platform/useIsOffline';
import {useUpdateDish} from '../../services/dishes/useDish';
import {useFormDraft} from '../../services/forms/useFormDraft';
import {DisplayNameWarning} from './DisplayNameWarning';
import {StoryField} from './StoryField';

export default function EditStory({dishId, story: savedStory}: ScreenProps<'Dishes/EditStory'>): ReactElement {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const update = useUpdateDish(dishId);
    const draft = useFormDraft(`story.${dishId}`, {story: savedStory});
    const {story} = draft.values;
    const lengthError = validateStory(story);
    useDiscardConfirmation(draft.hasChanges);

    const footer = (
        <Button
            title="Save"
            isLoading={update.isPending}
            isDisabled={isOffline || lengthError !== undefined}
            onPress={() => update.mutate({story}, {onSuccess: navigation.dismissModal})}
        />
    );

    return (
        <FormScreen offlineDetail="reconnect to save" footer={footer}>
            <StoryField
                value={story}
                error={lengthError ?? (update.isError ? getErrorMessage(update.error) : undefined)}
                onChange={text => draft.changeValues({story: text})}
            />
            <DisplayNameWarning text={story} />
        </FormScreen>
    );
}

EditStory.options = createScreenOptions({title: 'Edit story'});
