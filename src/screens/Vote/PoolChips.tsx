import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {useVotePool} from '../../services/votes/useVotePool';
import {REGIONAL_POOL, WORLDWIDE_POOL} from '../../services/votes/VotePoolSelection';
import {spacing} from '../../styles/metrics';
import {CompetitionPoolChip} from '../Competitions/CompetitionPoolChip';

const styles = StyleSheet.create({
    // The chips' touch areas already provide space, and the photos need the height.
    container: {marginVertical: -spacing.xs},
});

export function PoolChips(): ReactElement {
    const {pool: selectedPool, selectPool} = useVotePool();

    return (
        <View role="radiogroup" aria-label="Dishes to judge" style={styles.container}>
            <ChipRow>
                {[WORLDWIDE_POOL, REGIONAL_POOL].map(pool => (
                    <Chip
                        key={pool.id}
                        label={pool.title}
                        isSelected={pool.id === selectedPool.id}
                        onPress={() => selectPool(pool)}
                    />
                ))}
                <CompetitionPoolChip />
            </ChipRow>
        </View>
    );
}
