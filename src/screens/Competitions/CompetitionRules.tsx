import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ExpansionIcon} from '../../components/ExpansionIcon';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {type Competition, STANDARD_RULES} from '../../entities/Competition';
import {spacing} from '../../styles/metrics';

const styles = StyleSheet.create({
    rules: {gap: spacing.sm, padding: spacing.md + 2, paddingTop: 0},
});

export function CompetitionRules({competition: {rules, regions}}: {competition: Competition}): ReactElement {
    const [isExpanded, setIsExpanded] = useState(false);
    const regionRules =
        regions.length > 0 ? [`Open to cooks in ${regions.map(({name}) => name).join(', ')}. Anyone can judge.`] : [];

    return (
        <View>
            <ListRow
                leading={<Icon name="scroll-text" color="primary" />}
                title="Rules"
                subtitle={isExpanded ? undefined : rules || STANDARD_RULES[0]}
                numberOfLines={1}
                label={isExpanded ? 'Hide the rules' : 'Show the rules'}
                aria-expanded={isExpanded}
                trailing={<ExpansionIcon isExpanded={isExpanded} />}
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {isExpanded && (
                <View style={styles.rules}>
                    {rules !== '' && <Text>{rules}</Text>}
                    {[...regionRules, ...STANDARD_RULES].map(rule => (
                        <Text key={rule} variant="caption" color="textMuted">
                            {rule}
                        </Text>
                    ))}
                </View>
            )}
        </View>
    );
}
