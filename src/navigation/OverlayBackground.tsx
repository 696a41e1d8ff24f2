import {type PropsWithChildren, type ReactElement, useEffect} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {create} from 'zustand';

const styles = StyleSheet.create({
    background: {flex: 1},
});

const useModalOverlayCount = create(() => 0);

/** Hides every `OverlayBackground` while the calling overlay is mounted, if it is modal. */
export function useOverlayFocusTrap(isModal: boolean): void {
    useEffect(() => {
        if (!isModal) {
            return undefined;
        }
        useModalOverlayCount.setState(count => count + 1);
        return () => useModalOverlayCount.setState(count => count - 1);
    }, [isModal]);
}

/** Keeps TalkBack out of a screen beneath a modal overlay. On iOS, react-native-navigation hides the whole window. */
export function OverlayBackground({children}: PropsWithChildren): ReactElement {
    const isHidden = useModalOverlayCount(count => Platform.OS === 'android' && count > 0);
    return (
        <View aria-hidden={isHidden} collapsable={false} style={styles.background}>
            {children}
        </View>
    );
}
