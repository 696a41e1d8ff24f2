import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {TextField} from '../../components/TextField';
import {MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH} from '../../entities/ProfileForm';
import {useNavigation} from '../../navigation/useNavigation';
import {useIsOffline} from '../../platform/useIsOffline';
import {AvatarField} from './AvatarField';
import type {ProfileFormState} from './useProfileForm';

interface Props {
    form: ProfileFormState;
    submitTitle: string;
}

export function ProfileForm({form, submitTitle}: Props): ReactElement {
    const {values, avatar, errors, isSaving, changeValues, submitForm} = form;
    const navigation = useNavigation();
    const isOffline = useIsOffline();

    function openCityPicker(): void {
        navigation.showModal('Profile/CityPicker', {onSelect: ({id, name}) => changeValues({city: {id, name}})});
    }

    const footer = (
        <>
            {errors.form !== undefined && <Notice tone="error" message={errors.form} />}
            <Button title={submitTitle} isLoading={isSaving} isDisabled={isOffline} onPress={submitForm} />
        </>
    );

    return (
        <FormScreen offlineDetail="reconnect to save" footer={footer}>
            <AvatarField displayName={values.displayName} avatar={avatar} />
            <TextField
                label="Display name"
                value={values.displayName}
                maxGraphemes={MAX_DISPLAY_NAME_LENGTH}
                hint="Judges see it only after they vote."
                error={errors.displayName}
                autoCapitalize="none"
                autoCorrect={false}
                onChangeText={displayName => changeValues({displayName})}
            />
            <TextField
                label="Bio"
                placeholder="What do you love to cook?"
                value={values.bio}
                maxGraphemes={MAX_BIO_LENGTH}
                error={errors.bio}
                multiline
                onChangeText={bio => changeValues({bio})}
            />
            <Field
                label="Location"
                hint="Optional. It unlocks your regional league and cooks nearby. Others see only your region.">
                <RowGroup>
                    <ListRow
                        icon="map-pin"
                        title={values.city?.name ?? 'Choose your city'}
                        hasChevron={values.city === null}
                        action={
                            values.city && (
                                <IconButton
                                    icon="x"
                                    label="Remove location"
                                    onPress={() => changeValues({city: null})}
                                />
                            )
                        }
                        onPress={openCityPicker}
                    />
                </RowGroup>
            </Field>
        </FormScreen>
    );
}
