import type {ReactElement} from 'react';

import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {DOCUMENT_TITLES} from '../../entities/Document';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {useSignOut} from '../Auth/useSignOut';
import {LocationRow} from './LocationRow';
import {NotificationToggles} from './NotificationToggles';

export default function Settings(): ReactElement {
    const navigation = useNavigation();
    const {email} = useCurrentUser();
    const signOut = useSignOut();

    return (
        <ScrollScreen>
            <SectionHeader variant="overline" title="Notifications" />
            <NotificationToggles />
            <SectionHeader variant="overline" title="Account" />
            <RowGroup>
                <ListRow icon="mail" title="Email" subtitle={email} />
                <LocationRow />
                <ListRow
                    icon="ban"
                    title="Blocked members"
                    hasChevron
                    onPress={() => navigation.push('Settings/BlockedUsers')}
                />
            </RowGroup>
            <SectionHeader variant="overline" title="Cloche" />
            <RowGroup>
                <ListRow
                    icon="scroll-text"
                    title={DOCUMENT_TITLES['community-rules']}
                    hasChevron
                    onPress={() => navigation.push('Auth/Document', {name: 'community-rules'})}
                />
                <ListRow
                    icon="lock"
                    title={DOCUMENT_TITLES['privacy-notice']}
                    hasChevron
                    onPress={() => navigation.push('Auth/Document', {name: 'privacy-notice'})}
                />
                <ListRow
                    icon="life-buoy"
                    title={DOCUMENT_TITLES.support}
                    hasChevron
                    onPress={() => navigation.push('Auth/Document', {name: 'support'})}
                />
                <ListRow icon="info" title="About" hasChevron onPress={() => navigation.push('Settings/About')} />
            </RowGroup>
            <RowGroup>
                <ListRow icon="log-out" title="Sign out" isDestructive onPress={signOut} />
                <ListRow
                    icon="trash-2"
                    title="Delete account"
                    isDestructive
                    hasChevron
                    onPress={() => navigation.push('Settings/DeleteAccount')}
                />
            </RowGroup>
        </ScrollScreen>
    );
}

Settings.options = createScreenOptions({title: 'Settings'});
