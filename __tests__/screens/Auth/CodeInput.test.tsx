import {fireEvent, screen} from '@testing-library/react-native';

import {CodeInput} from '../../../src/screens/Auth/CodeInput';
import {renderComponent} from '../../support/renderComponent';

test.each([
    ['appends a typed digit', '65', '654', '654'],
    ['removes a deleted digit', '654', '65', '65'],
    ['ignores a seventh digit', '654321', '6543210', '654321'],
    ['replaces the typed digits with a pasted code', '65', '65654321', '654321'],
    ['replaces a full field with a pasted line', '111111', '111111Your Cloche code is 654321.', '654321'],
    ['reads text that was pasted over the typed digits', '11', '654321 works for 10 minutes', '654321'],
])('%s', (_title, code, text, expectedCode) => {
    const onChange = jest.fn();
    renderComponent(<CodeInput code={code} isInvalid={false} onChange={onChange} />);

    fireEvent.changeText(screen.getByLabelText('6-digit code'), text);

    expect(onChange).toHaveBeenCalledWith(expectedCode);
});
