import {fireEvent, screen} from '@testing-library/react-native';

import {SwitchRow} from '../../src/components/SwitchRow';
import {renderComponent} from '../support/renderComponent';

test('toggles when its title is pressed', () => {
    const onChange = jest.fn();
    renderComponent(<SwitchRow title="New follower" isOn onChange={onChange} />);

    fireEvent.press(screen.getByText('New follower', {includeHiddenElements: true}));

    expect(onChange).toHaveBeenCalledWith(false);
});
