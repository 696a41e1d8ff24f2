import type {ReactElement} from 'react';
import type {Options} from 'react-native-navigation';

import {BarIcon} from './BarIcon';
import {resolveColor} from './resolveColor';

interface Props {
    tabOptions: Options[];
    selectedIndex: number;
    bottomInset: number;
    onSelect(index: number): void;
}

export function TabBar({tabOptions, selectedIndex, bottomInset, onSelect}: Props): ReactElement {
    const {bottomTabs} = tabOptions[selectedIndex];
    const barStyle = {
        paddingBottom: bottomInset,
        background: resolveColor(bottomTabs?.backgroundColor),
        borderColor: resolveColor(bottomTabs?.borderColor),
    };

    return (
        <div role="tablist" aria-label="Main" className="tab-bar" style={barStyle}>
            {tabOptions.map(({bottomTab: tab = {}}, index) => (
                <button
                    key={tab.text}
                    type="button"
                    role="tab"
                    aria-selected={index === selectedIndex}
                    style={{color: resolveColor(index === selectedIndex ? tab.selectedTextColor : tab.textColor)}}
                    onClick={() => onSelect(index)}>
                    <BarIcon icon={tab.icon} />
                    {tab.text}
                </button>
            ))}
        </div>
    );
}
