import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {TextField} from '../../src/components/TextField';
import {renderComponent} from '../support/renderComponent';

test('counts an emoji sequence as one character', () => {
    renderComponent(<TextField label="Title" value="Pie 👩‍🍳" maxGraphemes={60} />);

    expect(screen.getByText('5/60')).toBeOnTheScreen();
});

test('announces its error to screen readers', () => {
    renderComponent(<TextField label="Title" value="" error="Add a title." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Add a title.');
});
