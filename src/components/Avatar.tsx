import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import type {UserSummary} from '../entities/User';
import {avatarColors} from '../styles/colors';
import {radii, sizes} from '../styles/metrics';
import {Text} from './Text';

interface Props {
    user: UserSummary;
    size?: number;
}

const styles = StyleSheet.create({
    circle: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.full},
});

function selectColor(userId: string): string | undefined {
    const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
    return avatarColors[checksum % avatarColors.length];
}

/** Decorative: show the display name beside it. The initial remains visible until the photo has loaded. */
export function Avatar({user, size = sizes.touchTarget}: Props): ReactElement {
    const [initial = ''] = splitGraphemes(user.displayName);

    return (
        <View aria-hidden style={[styles.circle, {width: size, height: size, backgroundColor: selectColor(user.id)}]}>
            <Text
                variant="heading"
                color="onMedia"
                allowFontScaling={false}
                style={{fontSize: size * 0.44, lineHeight: size * 0.6}}>
                {initial.toUpperCase()}
            </Text>
            {user.avatarUrl !== null && (
                <Image key={user.avatarUrl} source={{uri: user.avatarUrl}} style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}
