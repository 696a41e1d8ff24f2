import type {SheetAction} from '../../components/ActionSheet';
import {ApiError, type ApiErrorBody} from '../../entities/ApiError';
import {getErrorMessage} from '../../entities/ErrorMessage';
import type {TimelineEntry} from '../../entities/ThreadTimeline';
import {useOverlays} from '../../navigation/useOverlays';
import {usePlatform} from '../../platform/PlatformContext';
import {useAccount} from '../../services/ServicesContext';
import {useSafetyActions} from '../Moderation/useSafetyActions';

function describeRefusal({code, message, details}: ApiErrorBody): string {
    return code === 'not_found'
        ? "You can't message this member."
        : getErrorMessage(new ApiError(code, message, {details}));
}

/** Returns a function that shows the actions on a message. */
export function useMessageActions(): (entry: TimelineEntry) => void {
    const {clipboard} = usePlatform();
    const {outbox} = useAccount().services;
    const {showActionSheet} = useOverlays();
    const {createReportAction} = useSafetyActions();

    function listStatusActions({status, message}: TimelineEntry): SheetAction[] {
        switch (status) {
            case 'failed':
                return [
                    {
                        title: 'Try again',
                        subtitle: message.error ? describeRefusal(message.error) : undefined,
                        icon: 'rotate-cw',
                        onPress: () => outbox.retryMessage(message),
                    },
                    {
                        title: 'Delete message',
                        icon: 'trash-2',
                        isDestructive: true,
                        onPress: () => outbox.removeMessage(message.clientId),
                    },
                ];
            case 'received':
                return [createReportAction('Report message', {targetType: 'message', targetId: message.id})];
            case 'sent':
            case 'waiting':
                return [];
        }
    }

    return entry => {
        const {body} = entry.message;
        if (body !== null) {
            showActionSheet({
                actions: [
                    {title: 'Copy text', icon: 'copy', onPress: () => clipboard.setText(body)},
                    ...listStatusActions(entry),
                ],
            });
        }
    };
}
