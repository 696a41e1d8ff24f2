import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../styles/metrics';
import {Button} from './Button';
import {ListRow, type ListRowProps} from './ListRow';
import {ModalOverlay} from './ModalOverlay';
import {RowGroup} from './RowGroup';
import {Text} from './Text';
import {useAccessibilityFocus} from './useAccessibilityFocus';

export interface SheetAction extends Pick<
    ListRowProps,
    'title' | 'subtitle' | 'icon' | 'isDestructive' | 'isDisabled'
> {
    onPress: () => void;
}

interface ActionSheetProps {
    title?: string;
    actions: readonly SheetAction[];
    /** Called for Cancel, the backdrop and the back button, but not for an action. */
    onDismiss: () => void;
}

const styles = StyleSheet.create({
    title: {padding: spacing.sm},
});

export function ActionSheet({title, actions, onDismiss}: ActionSheetProps): ReactElement {
    const titleRef = useAccessibilityFocus();
    return (
        <ModalOverlay label={title ?? 'Actions'} position="bottom" onDismiss={onDismiss}>
            {title !== undefined && (
                <Text ref={titleRef} role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                    {title}
                </Text>
            )}
            <RowGroup>
                {actions.map((action, index) => (
                    <ListRow key={index} {...action} />
                ))}
            </RowGroup>
            <Button title="Cancel" variant="secondary" onPress={onDismiss} />
        </ModalOverlay>
    );
}
