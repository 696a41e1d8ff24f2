import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';

import {Notice} from '../../components/Notice';
import {useNavigation} from '../../navigation/useNavigation';
import {useCurrentUser} from '../../services/users/useCurrentUser';

/** The notice replaces a fixed footer on some screens, where a long reason must not push Appeal out of reach. */
const MAX_WINDOW_FRACTION = 0.5;

/** Renders nothing unless the signed-in user is suspended. */
export function SuspensionNotice(): ReactElement | null {
    const navigation = useNavigation();
    const {height} = useWindowDimensions();
    const {status, suspensionReason} = useCurrentUser();

    if (status !== 'suspended') {
        return null;
    }
    return (
        <ScrollView nestedScrollEnabled bounces={false} style={{maxHeight: height * MAX_WINDOW_FRACTION}}>
            <Notice
                tone="warning"
                icon="ban"
                title="Account suspended"
                message={`You can't post, vote or send messages. Reason: ${suspensionReason}`}
                action={{title: 'Appeal', onPress: () => navigation.push('Auth/Document', {name: 'support'})}}
            />
        </ScrollView>
    );
}
