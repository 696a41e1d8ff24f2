import type {ReactElement, ReactNode} from 'react';
import {QueryFallback, type QueryFallbackProps} from './QueryFallback';

interface Props<Data> extends QueryFallbackProps {
    query: QueryFallbackProps['query'] & {data: Data | undefined};
    children: (data: Data) => ReactNode;
}

/** Cached data stays on screen when a refetch fails or the device is offline. */
export function QueryView<Data>({children, ...fallbackProps}: Props<Data>): ReactElement {
    const {data} = fallbackProps.query;

    return data === undefined ? <QueryFallback {...fallbackProps} /> : <>{children(data)}</>;
}
