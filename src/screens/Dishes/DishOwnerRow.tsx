import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Text} from '../../components/Text';
import type {Dish} from '../../entities/Dish';
import {spacing} from '../../styles/metrics';
import {formatDate} from '../../utils/dates';

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    texts: {flex: 1},
});

export function DishOwnerRow({dish}: {dish: Dish}): ReactElement {
    return (
        <View style={styles.row}>
            <Avatar user={dish.owner} />
            <View style={styles.texts}>
                <Text variant="bodyStrong" numberOfLines={1}>
                    {dish.owner.displayName}
                </Text>
                <Text variant="caption" color="textMuted">
                    {[dish.regionName, formatDate(dish.createdAt)].filter(Boolean).join(' · ')}
                </Text>
            </View>
        </View>
    );
}
