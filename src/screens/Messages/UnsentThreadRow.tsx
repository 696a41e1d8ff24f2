import type {ReactElement} from 'react';

import {RowGroup} from '../../components/RowGroup';
import type {OutboxMessage} from '../../entities/Message';
import {useNavigation} from '../../navigation/useNavigation';
import {useProfile} from '../../services/profiles/useProfile';
import {useAccount} from '../../services/ServicesContext';
import {ThreadRow} from './ThreadRow';

/** A thread that so far exists only in the outbox. It renders nothing for a recipient who is no longer visible. */
export function UnsentThreadRow({message}: {message: OutboxMessage}): ReactElement | null {
    const navigation = useNavigation();
    const {userId} = useAccount();
    const peer = useProfile(message.recipientId).data;
    if (peer === undefined) {
        return null;
    }

    return (
        <RowGroup>
            <ThreadRow
                thread={{peer, lastMessage: {...message, senderId: userId}, unreadCount: 0}}
                onPress={() => navigation.push('Messages/Thread', {peer})}
            />
        </RowGroup>
    );
}
