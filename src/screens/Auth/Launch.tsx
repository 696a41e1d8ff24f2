import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {ErrorState} from '../../components/ErrorState';
import {Logo} from '../../components/Logo';
import {ScrollScreen} from '../../components/ScrollScreen';
import {createScreenOptions} from '../../navigation/options';
import {useSession} from '../../services/ServicesContext';

const styles = StyleSheet.create({
    container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default function Launch(): ReactElement {
    const session = useSession();
    const state = useStore(session.store);

    if (state.status === 'restoreFailed') {
        return (
            <ScrollScreen>
                <ErrorState error={state.error} onRetry={() => session.restore()} />
            </ScrollScreen>
        );
    }
    return (
        <View accessible role="progressbar" aria-label="Opening Cloche" style={styles.container}>
            <Logo size={96} />
        </View>
    );
}

Launch.options = createScreenOptions({hasTopBar: false});
