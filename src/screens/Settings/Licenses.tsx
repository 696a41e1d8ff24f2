import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import licenses from '../../../assets/data/licenses.json';
import {ExpansionIcon} from '../../components/ExpansionIcon';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {createScreenOptions} from '../../navigation/options';
import {spacing} from '../../styles/metrics';

const styles = StyleSheet.create({
    licenseText: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});

export default function Licenses(): ReactElement {
    const [expandedName, setExpandedName] = useState<string | null>(null);

    return (
        <ScrollScreen>
            <RowGroup>
                {licenses.map(({name, license, text}) => {
                    const isExpanded = name === expandedName;
                    return (
                        <View key={name}>
                            <ListRow
                                title={name}
                                subtitle={license}
                                aria-expanded={isExpanded}
                                trailing={text && <ExpansionIcon isExpanded={isExpanded} />}
                                onPress={text ? () => setExpandedName(isExpanded ? null : name) : undefined}
                            />
                            {isExpanded && (
                                <Text variant="caption" color="textMuted" style={styles.licenseText}>
                                    {text}
                                </Text>
                            )}
                        </View>
                    );
                })}
            </RowGroup>
        </ScrollScreen>
    );
}

Licenses.options = createScreenOptions({title: 'Licenses'});
