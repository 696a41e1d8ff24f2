import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import type {Dish} from '../../entities/Dish';
import {useNavigation} from '../../navigation/useNavigation';
import {spacing} from '../../styles/metrics';

interface ListProps {
    title: string;
    items: string[];
    isNumbered?: boolean;
}

const styles = StyleSheet.create({
    section: {gap: spacing.sm, marginTop: spacing.xs},
    bulletedList: {gap: spacing.xs},
    numberedList: {gap: spacing.md},
    item: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
    marker: {minWidth: 20},
    text: {flex: 1},
});

function RecipeList({title, items, isNumbered = false}: ListProps): ReactElement | null {
    if (items.length === 0) {
        return null;
    }
    return (
        <View style={styles.section}>
            <SectionHeader title={title} variant="overline" />
            <View role="list" aria-label={title} style={isNumbered ? styles.numberedList : styles.bulletedList}>
                {items.map((item, index) => (
                    <View key={index} accessible role="listitem" style={styles.item}>
                        <Text
                            aria-hidden={!isNumbered}
                            variant="heading"
                            color="primary"
                            align="center"
                            style={styles.marker}>
                            {isNumbered ? index + 1 : '•'}
                        </Text>
                        <Text selectable style={styles.text}>
                            {item}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}

export function RecipeSection({dish: {id, recipe}, isOwner}: {dish: Dish; isOwner: boolean}): ReactElement | null {
    const navigation = useNavigation();

    function openEditor(): void {
        navigation.showModal('Dishes/EditRecipe', {dishId: id, recipe});
    }

    if (recipe) {
        return (
            <Card>
                <SectionHeader
                    title="Recipe"
                    action={isOwner ? {title: 'Edit', label: 'Edit recipe', onPress: openEditor} : undefined}
                />
                <RecipeList title="Ingredients" items={recipe.ingredients} />
                <RecipeList title="Method" items={recipe.steps} isNumbered />
            </Card>
        );
    }
    return isOwner ? (
        <RowGroup>
            <ListRow icon="notebook-pen" title="Add a recipe" hasChevron onPress={openEditor} />
        </RowGroup>
    ) : null;
}
