import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {RowGroup} from '../../components/RowGroup';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {spacing} from '../../styles/metrics';

const styles = StyleSheet.create({
    brand: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg},
});

export default function About(): ReactElement {
    const navigation = useNavigation();
    const {device, links} = usePlatform();

    return (
        <ScrollScreen>
            <View style={styles.brand}>
                <Logo size={72} />
                <Text role="heading" variant="title">
                    Cloche
                </Text>
                <Text color="textMuted" align="center">
                    Home cooking, judged blind. No ads, and nothing to buy.
                </Text>
            </View>
            <RowGroup>
                <ListRow title="Version" value={`${device.appVersion} (${device.buildNumber})`} />
                <ListRow title="Device" value={device.model} />
                <ListRow title="System" value={`${device.systemName} ${device.systemVersion}`} />
            </RowGroup>
            <SectionHeader variant="overline" title="Credits" />
            <RowGroup>
                <ListRow
                    role="link"
                    icon="globe"
                    title="Cities and regions"
                    subtitle="GeoNames, under CC BY 4.0"
                    hasChevron
                    onPress={() => links.openUrl('https://www.geonames.org')}
                />
                <ListRow
                    icon="file-text"
                    title="Open-source licenses"
                    subtitle="Fraunces, Lucide and our libraries"
                    hasChevron
                    onPress={() => navigation.push('Settings/Licenses')}
                />
            </RowGroup>
        </ScrollScreen>
    );
}

About.options = createScreenOptions({title: 'About'});
