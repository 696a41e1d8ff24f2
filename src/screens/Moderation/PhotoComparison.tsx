import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {DishImage} from '../../components/DishImage';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {ModeratedDish} from '../../entities/Moderation';
import {useNavigation} from '../../navigation/useNavigation';
import {radii, spacing} from '../../styles/metrics';
import {formatDate} from '../../utils/dates';

interface Props {
    dish: ModeratedDish;
    matchedDish: ModeratedDish;
}

const styles = StyleSheet.create({
    comparison: {flexDirection: 'row', gap: spacing.sm},
    column: {flex: 1},
    image: {marginBottom: spacing.xs, borderRadius: radii.thumbnail},
});

export function PhotoComparison({dish, matchedDish}: Props): ReactElement {
    const navigation = useNavigation();

    function renderColumn(label: string, {media, owner, createdAt}: ModeratedDish): ReactElement | null {
        const caption = `${owner.displayName}\n${formatDate(createdAt)}`;
        return (
            media && (
                <Touchable
                    aria-label={`${label}, ${caption}`}
                    onPress={() => navigation.showModal('Dishes/DishViewer', {media})}
                    style={styles.column}>
                    <DishImage media={media} aspectRatio={1} style={styles.image} />
                    <Text variant="captionStrong">{label}</Text>
                    <Text variant="caption" color="textMuted">
                        {caption}
                    </Text>
                </Touchable>
            )
        );
    }

    return (
        <View style={styles.comparison}>
            {renderColumn('This dish', dish)}
            {renderColumn('Posted earlier', matchedDish)}
        </View>
    );
}
