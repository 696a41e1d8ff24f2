import {Lucide} from '@react-native-vector-icons/lucide/static';
import type {ReactElement} from 'react';
import type {OptionsStatusBar} from 'react-native-navigation';

interface Props {
    options: OptionsStatusBar | undefined;
    height: number;
}

const ICON_NAMES = ['signal', 'wifi', 'battery-full'] as const;

export function StatusBar({options, height}: Props): ReactElement {
    const color = options?.style === 'light' ? 'white' : 'light-dark(black, white)';

    return (
        <div aria-hidden className="status-bar" style={{height, color}}>
            <span className="status-bar-clock" />
            {ICON_NAMES.map(name => (
                <Lucide key={name} name={name} size={17} color="currentColor" />
            ))}
        </div>
    );
}
