import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AdaptiveRow} from '../../components/AdaptiveRow';
import {Avatar} from '../../components/Avatar';
import {DishThumbnail} from '../../components/DishThumbnail';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {describeTargetType, getTargetTitle, type ModerationTarget} from '../../entities/Moderation';
import {useNavigation} from '../../navigation/useNavigation';

interface Props {
    target: ModerationTarget;
    detail?: string;
}

const PICTURE_SIZE = 56;

const styles = StyleSheet.create({
    texts: {flexGrow: 1, flexShrink: 1},
});

export function TargetSummary({target, detail}: Props): ReactElement {
    const navigation = useNavigation();
    const title = getTargetTitle(target);
    const media = target.dish?.media;

    return (
        <AdaptiveRow>
            {media ? (
                <Touchable
                    aria-label={`View ${title}`}
                    onPress={() => navigation.showModal('Dishes/DishViewer', {media})}>
                    <DishThumbnail media={media} size={PICTURE_SIZE} />
                </Touchable>
            ) : (
                <Avatar user={target.owner} size={PICTURE_SIZE} />
            )}
            <View style={styles.texts}>
                <Text role="heading" variant="bodyStrong">
                    {title}
                </Text>
                <Text variant="caption" color="textMuted">
                    {describeTargetType(target)}
                </Text>
                {detail !== undefined && (
                    <Text variant="caption" color="textMuted">
                        {detail}
                    </Text>
                )}
            </View>
        </AdaptiveRow>
    );
}
