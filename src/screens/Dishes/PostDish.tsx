import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {FormScreen} from '../../components/FormScreen';
import {TextField} from '../../components/TextField';
import {MAX_TITLE_LENGTH} from '../../entities/DishText';
import {isPostUnconfirmed} from '../../entities/Draft';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {opacities, spacing} from '../../styles/metrics';
import {CollapsibleRecipeFields} from './CollapsibleRecipeFields';
import {CuisineField} from './CuisineField';
import {DisplayNameWarning} from './DisplayNameWarning';
import {MediaField} from './MediaField';
import {PostFooter} from './PostFooter';
import {StoryField} from './StoryField';
import {useDraftForm} from './useDraftForm';
import {CompetitionCheckboxes} from '../Competitions/CompetitionCheckboxes';

const styles = StyleSheet.create({
    fields: {gap: spacing.lg},
    lockedFields: {pointerEvents: 'none', opacity: opacities.pressed},
});

export default function PostDish({draftId, competitionId}: ScreenProps<'Dishes/PostDish'>): ReactElement {
    const {draft, isSelectingFile, changeForm, selectFile, submitDraft, pauseUpload} = useDraftForm(
        draftId,
        competitionId,
    );
    const {form, errors} = draft;
    const isLocked = draft.status === 'uploading' || draft.status === 'processing' || isPostUnconfirmed(draft);

    return (
        <FormScreen
            offlineDetail="reconnect to post"
            footer={
                <PostFooter
                    draft={draft}
                    isSelectingFile={isSelectingFile}
                    onSubmit={submitDraft}
                    onPause={pauseUpload}
                />
            }>
            <MediaField file={draft.file} error={errors.media} isLocked={isLocked} onPress={selectFile} />
            <View aria-hidden={isLocked} style={[styles.fields, isLocked && styles.lockedFields]}>
                <TextField
                    label="Title"
                    placeholder="What did you cook?"
                    value={form.title}
                    maxGraphemes={MAX_TITLE_LENGTH}
                    error={errors.title}
                    autoCapitalize="words"
                    onChangeText={title => changeForm({title})}
                />
                <StoryField value={form.story} error={errors.story} onChange={story => changeForm({story})} />
                <DisplayNameWarning text={`${form.title}\n${form.story}`} />
                <CuisineField tags={form.tags} onChange={tags => changeForm({tags})} />
                <CompetitionCheckboxes
                    selectedIds={form.competitionIds}
                    onChange={competitionIds => changeForm({competitionIds})}
                />
                <CollapsibleRecipeFields
                    text={form.recipe}
                    error={errors.recipe}
                    onChange={recipe => changeForm({recipe})}
                />
            </View>
        </FormScreen>
    );
}

PostDish.options = createScreenOptions({title: 'Post a dish'});
