import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {radii} from '../../styles/metrics';

const MAX_CARD_HEIGHT = 228;
/** The height of the text, form and system bars that share the screen with the artwork. */
const RESERVED_HEIGHT = 410;
const MIN_CARD_HEIGHT = 112;
const CARD_ASPECT_RATIO = 0.73;

const useStyles = makeStyles(({colors}) => ({
    artwork: {flexDirection: 'row', justifyContent: 'center', paddingVertical: 16},
    card: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.card},
    leftCard: {backgroundColor: colors.primary, transform: [{translateX: 4}, {rotate: '-7deg'}]},
    rightCard: {
        backgroundColor: colors.accent,
        boxShadow: '0 10px 24px rgba(35, 26, 20, 0.16)',
        transform: [{translateX: -4}, {translateY: 10}, {rotate: '6deg'}],
    },
    badgeRow: {position: 'absolute', right: 0, bottom: '10%', left: 0, alignItems: 'center'},
    badge: {
        width: 58,
        height: 58,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 4,
        borderRadius: radii.full,
        borderColor: colors.background,
        backgroundColor: colors.text,
    },
}));

/** Two covered dishes facing each other. It shrinks on a small phone, so that the form needs no scrolling. */
export function SignInArtwork(): ReactElement {
    const styles = useStyles();
    const window = useWindowDimensions();
    const availableHeight = Math.min(window.height - RESERVED_HEIGHT, window.width * 0.58, MAX_CARD_HEIGHT);
    const height = Math.max(availableHeight, MIN_CARD_HEIGHT);
    const cardSize = {width: height * CARD_ASPECT_RATIO, height};
    const logoSize = cardSize.width * 0.62;

    return (
        <View aria-hidden style={styles.artwork}>
            <View style={[styles.card, styles.leftCard, cardSize]}>
                <Logo size={logoSize} color="background" />
            </View>
            <View style={[styles.card, styles.rightCard, cardSize]}>
                <Logo size={logoSize} color="onAccent" />
            </View>
            <View style={styles.badgeRow}>
                <View style={[styles.badge, {transform: [{scale: height / MAX_CARD_HEIGHT}]}]}>
                    <Text variant="heading" color="background" allowFontScaling={false}>
                        vs
                    </Text>
                </View>
            </View>
        </View>
    );
}
