import {screen, userEvent} from '@testing-library/react-native';

import {Button} from '../../src/components/Button';
import {renderComponent} from '../support/renderComponent';

test.each([
    ['enabled', {}, 1],
    ['loading', {isLoading: true}, 0],
    ['disabled', {isDisabled: true}, 0],
])('a button that is %s (%j) calls onPress %i times for one press', async (_, props, expectedCallCount) => {
    const onPress = jest.fn();
    renderComponent(<Button title="Post" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', {name: 'Post'}));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
