import {render} from '@testing-library/react-native';
import Video from 'react-native-video';

import {NativeCamera} from '../../../src/platform/native/NativeCamera';
import {NativeVideo} from '../../../src/platform/native/NativeVideo';

jest.mock('react-native-video', () => ({__esModule: true, default: jest.fn(), ViewType: {}}));
jest.mock('react-native-vision-camera', () => ({
    Camera: jest.fn(),
    CommonResolutions: {},
    useCameraDevice: jest.fn(),
    usePhotoOutput: jest.fn(),
    useVideoOutput: jest.fn(),
}));

function renderPausedVideo() {
    render(<NativeVideo uri="file:///a.mp4" isPaused isMuted resizeMode="cover" />);
}

function renderCamera() {
    return render(
        <NativeCamera
            ref={null}
            mediaType="video"
            position="back"
            isActive
            isFlashEnabled={false}
            isAudioEnabled
            onReady={jest.fn()}
            onError={jest.fn()}
        />,
    );
}

function getPlayerProps() {
    return jest.mocked(Video).mock.lastCall![0];
}

describe('NativeVideo', () => {
    test('stops managing the audio session when a camera mounts in another root', () => {
        renderPausedVideo();

        renderCamera();

        expect(getPlayerProps().disableAudioSessionManagement).toBe(true);
    });

    test('manages the audio session again after the camera unmounts', () => {
        renderPausedVideo();
        const camera = renderCamera();

        camera.unmount();

        expect(getPlayerProps().disableAudioSessionManagement).toBe(false);
    });
});
