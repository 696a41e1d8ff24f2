import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AdaptiveRow} from '../../components/AdaptiveRow';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Logo} from '../../components/Logo';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {radii, sizes, spacing} from '../../styles/metrics';
import {useColors} from '../../styles/useColors';
import type {AvatarSelection} from './useAvatarSelection';

interface Props {
    displayName: string;
    avatar: AvatarSelection;
}

const styles = StyleSheet.create({
    row: {gap: spacing.lg},
    placeholder: {
        width: sizes.profileAvatar,
        height: sizes.profileAvatar,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
    },
    buttons: {flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
});

export function AvatarField({displayName, avatar}: Props): ReactElement {
    const colors = useColors();
    const {id} = useCurrentUser();
    const user = {id, displayName: displayName.trim(), avatarUrl: avatar.uri};

    return (
        <AdaptiveRow style={styles.row}>
            {user.displayName === '' && avatar.uri === null ? (
                <View style={[styles.placeholder, {backgroundColor: colors.primaryMuted}]}>
                    <Logo size={sizes.profileAvatar * 0.55} />
                </View>
            ) : (
                <Avatar user={user} size={sizes.profileAvatar} />
            )}
            <View style={styles.buttons}>
                <Button
                    title={avatar.uri === null ? 'Add a photo' : 'Change photo'}
                    variant="tonal"
                    icon="camera"
                    isCompact
                    onPress={avatar.selectPhoto}
                />
                {avatar.uri !== null && (
                    <Button
                        title="Remove"
                        label="Remove photo"
                        variant="plain"
                        isCompact
                        onPress={avatar.removePhoto}
                    />
                )}
            </View>
        </AdaptiveRow>
    );
}
