import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {isMessageTooLong, MAX_MESSAGE_LENGTH} from '../../entities/Message';
import {useAccount} from '../../services/ServicesContext';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {sizes, spacing} from '../../styles/metrics';
import {typography} from '../../styles/typography';
import {useColors} from '../../styles/useColors';
import {countCharacters} from '../../utils/countCharacters';
import {SuspensionNotice} from '../Moderation/SuspensionNotice';

interface Props {
    peerId: string;
    onSend(): void;
}

const COUNTER_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;

const useStyles = makeStyles(({colors}) => ({
    composer: {
        gap: spacing.xs,
        paddingHorizontal: sizes.screenMargin,
        paddingTop: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.surface,
    },
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
    input: {
        flex: 1,
        minHeight: sizes.touchTarget,
        maxHeight: 3 * sizes.touchTarget,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: sizes.touchTarget / 2,
        fontSize: typography.body.fontSize,
        color: colors.text,
        backgroundColor: colors.surfaceMuted,
        outlineColor: colors.text,
    },
}));

/** Keeps its text in the outbox's drafts, so that leaving the thread or the app loses nothing. */
export function Composer({peerId, onSend}: Props): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const {outbox} = useAccount().services;
    const {status} = useCurrentUser();
    const text = useStore(outbox.store, ({draftsByPeerId}) => draftsByPeerId[peerId] ?? '');
    const length = countCharacters(text);
    const isTooLong = isMessageTooLong(text);

    useAnnouncement(isTooLong ? 'Too long to send' : null);

    function sendMessage(): void {
        outbox.enqueueMessage(peerId, text);
        outbox.saveDraft(peerId, '');
        onSend();
    }

    const composerStyle = [styles.composer, {paddingBottom: insets.bottom + spacing.md}];
    if (status === 'suspended') {
        return (
            <View style={composerStyle}>
                <SuspensionNotice />
            </View>
        );
    }

    return (
        <View style={composerStyle}>
            {(isTooLong || length >= COUNTER_THRESHOLD) && (
                <Text variant="caption" color={isTooLong ? 'negative' : 'textMuted'} align="right">
                    {`${isTooLong ? 'Too long to send · ' : ''}${length}/${MAX_MESSAGE_LENGTH}`}
                </Text>
            )}
            <View style={styles.row}>
                <TextInput
                    aria-label="Message"
                    placeholder="Message"
                    multiline
                    value={text}
                    onChangeText={newText => outbox.saveDraft(peerId, newText)}
                    maxFontSizeMultiplier={2}
                    placeholderTextColor={colors.textMuted}
                    selectionColor={colors.primary}
                    style={styles.input}
                />
                <IconButton
                    icon="arrow-up"
                    label="Send"
                    variant="primary"
                    isDisabled={length === 0 || isTooLong}
                    onPress={sendMessage}
                />
            </View>
        </View>
    );
}
