import type {ReactElement} from 'react';

import {Icon} from './Icon';

/** The trailing chevron of a row that expands. */
export function ExpansionIcon({isExpanded}: {isExpanded: boolean}): ReactElement {
    return <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />;
}
