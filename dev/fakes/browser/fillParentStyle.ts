import type {CSSProperties} from 'react';

export const fillParentStyle: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    pointerEvents: 'none',
};
