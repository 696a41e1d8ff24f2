import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {sizes, spacing} from '../../styles/metrics';
import {FullScreenMedia} from '../Dishes/FullScreenMedia';

const useStyles = makeStyles(({colors}) => ({
    screen: {flex: 1, backgroundColor: colors.mediaBackground},
    details: {maxHeight: '45%', flexGrow: 0},
    detailsContent: {gap: spacing.sm, padding: sizes.screenMargin},
    owner: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
}));

/** One side of a matchup in full screen, still without its owner. */
export default function BlindDishViewer({matchup, side}: ScreenProps<'Vote/BlindDishViewer'>): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const {title, story, media} = matchup[side];
    const target = {targetType: 'matchup', targetId: matchup.id, side} as const;
    useTopBar({
        buttons: [{id: 'report', label: 'Report', onPress: () => navigation.showModal('Moderation/Report', {target})}],
    });

    return (
        <View style={[styles.screen, {paddingTop: insets.top}]}>
            <FullScreenMedia media={media} />
            <ScrollView
                style={styles.details}
                contentContainerStyle={[styles.detailsContent, {paddingBottom: insets.bottom + spacing.lg}]}>
                <View style={styles.owner}>
                    <Logo size={20} color="accent" />
                    <Text variant="captionStrong" color="accent">
                        Mystery chef
                    </Text>
                </View>
                <Text role="heading" variant="title" color="onMedia">
                    {title}
                </Text>
                {story !== '' && <Text color="onMedia">{story}</Text>}
            </ScrollView>
        </View>
    );
}

BlindDishViewer.options = createScreenOptions({isImmersive: true});
