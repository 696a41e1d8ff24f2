import type {ComponentType, ReactElement} from 'react';
import type {Color, OptionsTopBar, OptionsTopBarButton} from 'react-native-navigation';

import {BarIcon} from './BarIcon';
import {resolveColor} from './resolveColor';

interface Props {
    options: OptionsTopBar;
    /** The registered component that `options.title.component` names. */
    TitleComponent?: ComponentType;
    hasBackButton: boolean;
    onBackPress(): void;
    onButtonPress(buttonId: string): void;
}

function renderButton(button: OptionsTopBarButton, defaultColor: Color | undefined, onPress: () => void): ReactElement {
    return (
        <button
            key={button.id}
            type="button"
            aria-label={button.accessibilityLabel}
            disabled={button.enabled === false}
            style={{color: resolveColor(button.color ?? defaultColor)}}
            onClick={onPress}>
            {button.icon === undefined ? (
                button.text
            ) : (
                <BarIcon icon={button.icon} isTinted={!button.disableIconTint} />
            )}
        </button>
    );
}

export function TopBar({options, TitleComponent, hasBackButton, onBackPress, onButtonPress}: Props): ReactElement {
    const {title, backButton, leftButtons = [], rightButtons = [], leftButtonColor, rightButtonColor} = options;
    const titleStyle = {color: resolveColor(title?.color), fontFamily: title?.fontFamily, fontSize: title?.fontSize};

    return (
        <header className="top-bar" style={{background: resolveColor(options.background?.color)}}>
            {hasBackButton && renderButton({...backButton, id: 'back'}, leftButtonColor, onBackPress)}
            {leftButtons.map(button => renderButton(button, leftButtonColor, () => onButtonPress(button.id)))}
            <div className="top-bar-title">
                {title?.text ? (
                    <h1 style={titleStyle}>{title.text}</h1>
                ) : (
                    TitleComponent && <TitleComponent {...title?.component?.passProps} />
                )}
            </div>
            {rightButtons
                .toReversed()
                .map(button => renderButton(button, rightButtonColor, () => onButtonPress(button.id)))}
        </header>
    );
}
