import {type ReactElement, useEffect} from 'react';
import {StyleSheet} from 'react-native';

import {Avatar} from '../components/Avatar';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import type {UserSummary} from '../entities/User';
import type {Navigator} from '../platform/Navigator';
import {usePlatform} from '../platform/PlatformContext';
import {AppThemeProvider} from '../styles/AppThemeProvider';
import {sizes, spacing} from '../styles/metrics';
import {useScreenInstance} from './ScreenContext';
import {useNavigation} from './useNavigation';

interface Props {
    user: UserSummary;
    onPress(): void;
}

const COMPONENT_NAME = 'UserTitle';
const AVATAR_SIZE = 32;
/** The native bar keeps its height at every text size. */
const MAX_FONT_SCALE = 1.3;

const styles = StyleSheet.create({
    title: {flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    name: {flexShrink: 1},
});

function UserTitle({user, onPress}: Props): ReactElement {
    return (
        <AppThemeProvider>
            <Touchable aria-label={`View ${user.displayName}'s profile`} onPress={onPress} style={styles.title}>
                <Avatar user={user} size={AVATAR_SIZE} />
                <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>
                    {user.displayName}
                </Text>
            </Touchable>
        </AppThemeProvider>
    );
}

export function registerUserTitle(navigator: Navigator): void {
    navigator.registerComponent(COMPONENT_NAME, () => UserTitle);
}

/** Shows `user` as the top bar's title, which opens their profile. A title text from `useTopBar` replaces it. */
export function useUserTitle(user: UserSummary | null): void {
    const {navigator} = usePlatform();
    const {componentId} = useScreenInstance();
    const navigation = useNavigation();

    useEffect(() => {
        if (user !== null) {
            const passProps: Props = {user, onPress: () => navigation.push('Profile/PublicProfile', {userId: user.id})};
            const component = {name: COMPONENT_NAME, alignment: 'fill', passProps} as const;
            navigator.mergeOptions(componentId, {topBar: {title: {component}}});
        }
    }, [navigator, navigation, componentId, user]);
}
