import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {MediaView} from '../../src/components/MediaView';
import {createTestMedia} from '../support/matchupFactories';
import {renderComponent} from '../support/renderComponent';

const video = createTestMedia({type: 'video'});

test('plays a video muted', () => {
    renderComponent(<MediaView media={video} />);

    expect(screen.getByTestId('video').props).toMatchObject({isMuted: true, isPaused: false});
});

test('unmutes a video with the sound button', () => {
    renderComponent(<MediaView media={video} hasSoundControl />);

    fireEvent.press(screen.getByRole('button', {name: 'Turn sound on'}));

    expect(screen.getByTestId('video')).toHaveProp('isMuted', false);
});

test('hides the player, so that the poster shows, until the first frame is ready', () => {
    renderComponent(<MediaView media={video} />);
    expect(screen.getByTestId('video')).not.toBeVisible();

    fireEvent(screen.getByTestId('video'), 'readyForDisplay');

    expect(screen.getByTestId('video')).toBeVisible();
});

test('does not start a video with Reduce Motion', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

    renderComponent(<MediaView media={video} />);

    await waitFor(() => expect(screen.getByTestId('video')).toHaveProp('isPaused', true));
});
