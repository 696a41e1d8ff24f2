import type {PropsWithChildren, ReactElement} from 'react';
import {Screen, type ScreenProps} from './Screen';
import {ScrollContent, type ScrollContentProps} from './ScrollContent';

type Props = PropsWithChildren<ScreenProps & ScrollContentProps>;

export function ScrollScreen({offlineDetail, onRefresh, children}: Props): ReactElement {
    return (
        <Screen offlineDetail={offlineDetail}>
            <ScrollContent onRefresh={onRefresh}>{children}</ScrollContent>
        </Screen>
    );
}
