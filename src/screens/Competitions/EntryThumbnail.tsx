import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {DishThumbnail} from '../../components/DishThumbnail';
import type {Entry} from '../../entities/Entry';
import {sizes} from '../../styles/metrics';
import {EntryPlaceholder} from './EntryPlaceholder';

const styles = StyleSheet.create({
    placeholder: {width: sizes.thumbnail, height: sizes.thumbnail},
});

export function EntryThumbnail({entry}: {entry: Entry}): ReactElement {
    return entry.dish ? (
        <DishThumbnail media={entry.dish.media} />
    ) : (
        <EntryPlaceholder entry={entry} style={styles.placeholder} />
    );
}
