import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {radii} from '../../styles/metrics';
import {useCardLayout} from './useCardLayout';

const DIAMETER = 44;

const useStyles = makeStyles(({colors}) => ({
    photoArea: {...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
    badge: {
        width: DIAMETER,
        height: DIAMETER,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 3,
        borderColor: colors.background,
        borderRadius: radii.full,
        backgroundColor: colors.text,
    },
    label: {marginTop: -2, fontSize: 16},
}));

export function VersusBadge(): ReactElement {
    const styles = useStyles();
    const {textHeight, ownerHeight} = useCardLayout();

    return (
        <View aria-hidden style={[styles.photoArea, {bottom: textHeight + ownerHeight}]}>
            <View style={styles.badge}>
                <Text variant="heading" color="background" allowFontScaling={false} style={styles.label}>
                    vs
                </Text>
            </View>
        </View>
    );
}
