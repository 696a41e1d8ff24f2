import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {Text} from '../../components/Text';
import {hasErrorCode} from '../../entities/ApiError';
import {EMAIL_CODE_LENGTH} from '../../entities/EmailSignIn';
import {getErrorMessage} from '../../entities/ErrorMessage';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useEmailSignIn, useSendEmailCode} from '../../services/session/useEmailSignIn';
import {spacing} from '../../styles/metrics';
import {CodeInput} from './CodeInput';

const styles = StyleSheet.create({
    introduction: {gap: spacing.sm},
});

export default function CodeEntry({email}: ScreenProps<'Auth/CodeEntry'>): ReactElement {
    const signIn = useEmailSignIn(email);
    const resendCode = useSendEmailCode();
    const [code, setCode] = useState('');
    const error = signIn.error ?? resendCode.error;
    const hint = resendCode.isSuccess
        ? 'A new code is on its way. Earlier codes no longer work.'
        : "It works for 10 minutes. If you can't find it, look in your spam folder.";

    function submitCode(completeCode: string): void {
        signIn.mutate(completeCode, {
            onError: signInError => {
                // A full field accepts no further digit. After a network error the same code can be sent again.
                if (hasErrorCode(signInError, 'email_code_incorrect', 'email_code_expired')) {
                    setCode('');
                }
            },
        });
    }

    function changeCode(newCode: string): void {
        if (signIn.isPending || newCode === code) {
            return;
        }
        setCode(newCode);
        signIn.reset();
        if (newCode.length === EMAIL_CODE_LENGTH) {
            submitCode(newCode);
        }
    }

    function requestNewCode(): void {
        setCode('');
        signIn.reset();
        resendCode.mutate(email);
    }

    return (
        <FormScreen
            footer={
                <Button
                    title="Sign in"
                    isLoading={signIn.isPending}
                    isDisabled={code.length < EMAIL_CODE_LENGTH}
                    onPress={() => submitCode(code)}
                />
            }>
            <View style={styles.introduction}>
                <Text role="heading" variant="display">
                    Check your email
                </Text>
                <Text color="textMuted">
                    Enter the 6-digit code we sent to <Text variant="bodyStrong">{email}</Text>
                </Text>
            </View>
            <Field hint={hint} error={error && getErrorMessage(error)}>
                <CodeInput code={code} isInvalid={signIn.isError} onChange={changeCode} />
            </Field>
            <Button
                title="Send a new code"
                variant="plain"
                isLoading={resendCode.isPending}
                isDisabled={signIn.isPending}
                onPress={requestNewCode}
            />
        </FormScreen>
    );
}

CodeEntry.options = createScreenOptions();
