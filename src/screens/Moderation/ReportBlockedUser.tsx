import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {RowsSkeleton} from '../../components/Skeleton';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useBlockedMessages} from '../../services/blocks/useBlocks';
import {formatRelativeTime} from '../../utils/dates';
import {useSafetyActions} from './useSafetyActions';

/** The way to report a user or their messages once a block has removed the profile and the thread. */
export default function ReportBlockedUser({user}: ScreenProps<'Moderation/ReportBlockedUser'>): ReactElement {
    const navigation = useNavigation();
    const {createReportAction} = useSafetyActions();
    const query = useBlockedMessages(user.id);
    useTopBar({title: user.displayName});

    const header = (
        <>
            <RowGroup>
                <ListRow {...createReportAction('Report member', {targetType: 'user', targetId: user.id})} />
            </RowGroup>
            <SectionHeader variant="overline" title="Or report a message" />
        </>
    );

    return (
        <Screen>
            <PagedList
                query={query}
                header={header}
                keyExtractor={({id}) => id}
                renderItem={({id, body, createdAt}) => (
                    <ListRow
                        title={body}
                        subtitle={formatRelativeTime(createdAt)}
                        numberOfLines={0}
                        hasChevron
                        onPress={() =>
                            navigation.showModal('Moderation/Report', {target: {targetType: 'message', targetId: id}})
                        }
                    />
                )}
                skeleton={<RowsSkeleton count={3} />}
                empty={
                    <EmptyState
                        isCompact
                        icon="message-circle"
                        title="No messages"
                        message="They haven't sent you any."
                    />
                }
            />
        </Screen>
    );
}

ReportBlockedUser.options = createScreenOptions();
