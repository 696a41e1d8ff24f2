import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {createScreenOptions} from '../../navigation/options';
import {useOpenCaseCountText} from '../../services/moderation/useModeration';
import {sizes, spacing} from '../../styles/metrics';
import {OpenCaseList} from './OpenCaseList';
import {ResolvedList} from './ResolvedList';

type Segment = 'open' | 'resolved';

const styles = StyleSheet.create({
    segments: {paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xs},
});

export default function ModerationQueue(): ReactElement {
    const [segment, setSegment] = useState<Segment>('open');
    const countText = useOpenCaseCountText();

    return (
        <Screen offlineDetail="reconnect to moderate">
            <View style={styles.segments}>
                <SegmentedControl<Segment>
                    options={[
                        {value: 'open', label: countText ? `Open (${countText})` : 'Open'},
                        {value: 'resolved', label: 'Resolved'},
                    ]}
                    value={segment}
                    onChange={setSegment}
                />
            </View>
            {segment === 'open' ? <OpenCaseList /> : <ResolvedList />}
        </Screen>
    );
}

ModerationQueue.options = createScreenOptions({title: 'Moderation queue'});
