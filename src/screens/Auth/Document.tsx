import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {QueryView} from '../../components/QueryView';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Skeleton, SkeletonLines} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {DOCUMENT_TITLES} from '../../entities/Document';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useTopBar} from '../../navigation/useTopBar';
import {useDocument} from '../../services/documents/useDocument';
import {spacing} from '../../styles/metrics';

const SKELETON_SECTION_COUNT = 6;

const styles = StyleSheet.create({
    section: {gap: spacing.xs, paddingBottom: spacing.md},
    skeleton: {gap: spacing.xl},
});

export default function Document({name}: ScreenProps<'Auth/Document'>): ReactElement {
    const query = useDocument(name);
    useTopBar({title: DOCUMENT_TITLES[name]});

    const skeleton = (
        <Skeleton style={styles.skeleton}>
            {Array.from({length: SKELETON_SECTION_COUNT}, (_value, index) => (
                <View key={index}>
                    <SkeletonLines />
                </View>
            ))}
        </Skeleton>
    );

    return (
        <ScrollScreen>
            <QueryView query={query} skeleton={skeleton}>
                {({sections}) =>
                    sections.map(({heading, body}) => (
                        <View key={heading} style={styles.section}>
                            <Text role="heading" variant="heading">
                                {heading}
                            </Text>
                            <Text selectable color="textMuted">
                                {body}
                            </Text>
                        </View>
                    ))
                }
            </QueryView>
        </ScrollScreen>
    );
}

Document.options = createScreenOptions();
