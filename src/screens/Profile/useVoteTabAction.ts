import type {ButtonProps} from '../../components/Button';
import {useNavigation} from '../../navigation/useNavigation';

/** The next step from a list that fills up through voting. */
export function useVoteTabAction(): ButtonProps {
    const navigation = useNavigation();

    return {
        title: 'Start judging',
        icon: 'swords',
        onPress() {
            navigation.pop();
            navigation.selectTab('Vote');
        },
    };
}
