import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../components/Button';
import {IS_KEYBOARD_AVOIDANCE_ENABLED, KeyboardScreen} from '../../components/KeyboardScreen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {Touchable} from '../../components/Touchable';
import {hasErrorCode} from '../../entities/ApiError';
import {isPlausibleEmail, normalizeEmail} from '../../entities/EmailSignIn';
import {getErrorMessage} from '../../entities/ErrorMessage';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {useSendEmailCode} from '../../services/session/useEmailSignIn';
import {sizes, spacing} from '../../styles/metrics';
import {ProviderButtons} from './ProviderButtons';
import {SignInArtwork} from './SignInArtwork';

const INVALID_EMAIL_MESSAGE = 'Enter your full email address, like name@example.com.';

/** Keeps the error text and the submit button above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

const styles = StyleSheet.create({
    content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.md},
    introduction: {flexGrow: 1, gap: spacing.xs, paddingTop: spacing.sm},
    tagline: {fontSize: 17, lineHeight: 24},
    rulesLink: {minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: -spacing.sm},
});

export default function SignIn(): ReactElement {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const sendCode = useSendEmailCode();
    const [input, setInput] = useState('');
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    function submitEmail(): void {
        const email = normalizeEmail(input);
        if (!isPlausibleEmail(email)) {
            setErrorMessage(INVALID_EMAIL_MESSAGE);
        } else if (!sendCode.isPending) {
            setErrorMessage(null);
            sendCode.mutate(email, {
                onSuccess: () => navigation.push('Auth/CodeEntry', {email}),
                onError: error =>
                    setErrorMessage(
                        hasErrorCode(error, 'invalid_request') ? INVALID_EMAIL_MESSAGE : getErrorMessage(error),
                    ),
            });
        }
    }

    function changeInput(text: string): void {
        setInput(text);
        setErrorMessage(null);
    }

    return (
        <KeyboardScreen>
            <KeyboardAwareScrollView
                enabled={IS_KEYBOARD_AVOIDANCE_ENABLED}
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}>
                <SignInArtwork />
                <View style={styles.introduction}>
                    <Text role="heading" variant="display">
                        Cloche
                    </Text>
                    <Text color="textMuted" style={styles.tagline}>
                        Home cooking, judged blind. No names until the vote is in.
                    </Text>
                </View>
                <TextField
                    label="Email address"
                    isLabelHidden
                    placeholder="Email address"
                    value={input}
                    error={errorMessage}
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="send"
                    onChangeText={changeInput}
                    onSubmitEditing={submitEmail}
                />
                <Button title="Email me a code" isLoading={sendCode.isPending} onPress={submitEmail} />
                <ProviderButtons />
                <Touchable
                    role="link"
                    style={styles.rulesLink}
                    onPress={() => navigation.showModal('Auth/Document', {name: 'community-rules'})}>
                    <Text variant="caption" color="textMuted" align="center">
                        By continuing you accept the{' '}
                        <Text variant="captionStrong" color="primary">
                            community rules
                        </Text>
                        .
                    </Text>
                </Touchable>
            </KeyboardAwareScrollView>
        </KeyboardScreen>
    );
}

SignIn.options = createScreenOptions({hasTopBar: false});
