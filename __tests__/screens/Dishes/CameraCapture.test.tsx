import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';

import {createTestPlatform} from '../../../dev/fakes/memory/createTestPlatform';
import {IsScreenOnTopContext} from '../../../src/navigation/useIsScreenVisible';
import type {CameraHandle, CameraProps} from '../../../src/platform/Camera';
import type {LocalMediaType} from '../../../src/platform/LocalMedia';
import type {PermissionStatus} from '../../../src/platform/Permissions';
import {PlatformProvider} from '../../../src/platform/PlatformContext';
import {CameraCapture} from '../../../src/screens/Dishes/CameraCapture';
import {AppThemeProvider} from '../../../src/styles/AppThemeProvider';

async function renderCapture({mediaType = 'photo' as LocalMediaType, microphone = 'granted' as PermissionStatus} = {}) {
    const platform = createTestPlatform();
    platform.permissions.setStatus('microphone', microphone);
    const camera: jest.Mocked<CameraHandle> = {
        takePhoto: jest.fn(),
        recordVideo: jest.fn().mockReturnValue(new Promise(() => {})),
        stopRecording: jest.fn().mockResolvedValue(undefined),
    };
    const cameraView = jest.fn(({ref}: CameraProps) => {
        useImperativeHandle(ref, () => camera);
        return null;
    });
    platform.views = {...platform.views, Camera: cameraView};
    const createElement = (isOnTop: boolean) => (
        <PlatformProvider platform={platform}>
            <AppThemeProvider>
                <IsScreenOnTopContext value={isOnTop}>
                    <CameraCapture
                        mediaTypes={['photo', 'video']}
                        settings={{mediaType, position: 'back', isFlashEnabled: false}}
                        onChangeSettings={jest.fn()}
                        onCapture={jest.fn()}
                    />
                </IsScreenOnTopContext>
            </AppThemeProvider>
        </PlatformProvider>
    );
    const getCameraProps = () => cameraView.mock.lastCall![0];
    render(createElement(true));
    await act(async () => getCameraProps().onReady({hasFlash: true}));
    return {camera, getCameraProps, hideScreen: () => screen.rerender(createElement(false))};
}

test('limits a recording to 30 seconds', async () => {
    const {camera} = await renderCapture({mediaType: 'video'});

    fireEvent.press(screen.getByLabelText('Start recording'));

    expect(camera.recordVideo).toHaveBeenCalledWith(30);
});

test.each([
    ['granted', true],
    ['blocked', false],
] as const)('with the microphone %s, isAudioEnabled is %s', async (microphone, expectedIsAudioEnabled) => {
    const {getCameraProps} = await renderCapture({mediaType: 'video', microphone});

    expect(getCameraProps().isAudioEnabled).toBe(expectedIsAudioEnabled);
});

test('ends a recording when the screen is no longer visible', async () => {
    const {camera, hideScreen} = await renderCapture({mediaType: 'video'});
    fireEvent.press(screen.getByLabelText('Start recording'));

    hideScreen();

    await waitFor(() => expect(camera.stopRecording).toHaveBeenCalledTimes(1));
});

test('releases the camera when the screen is no longer visible', async () => {
    const {getCameraProps, hideScreen} = await renderCapture();

    hideScreen();

    expect(getCameraProps().isActive).toBe(false);
});

test('explains a failed capture', async () => {
    const {camera} = await renderCapture();
    camera.takePhoto.mockRejectedValue(new Error('disk full'));

    fireEvent.press(screen.getByLabelText('Take photo'));

    expect(await screen.findByText("That photo wasn't saved. Try again.")).toBeOnTheScreen();
});

test('enables the shutter again after Retry when the camera did not start', async () => {
    const {getCameraProps} = await renderCapture();
    act(() => getCameraProps().onError(new Error('camera in use')));
    expect(screen.getByLabelText('Take photo')).toBeDisabled();

    fireEvent.press(screen.getByText('Retry'));
    act(() => getCameraProps().onReady({hasFlash: true}));

    expect(screen.getByLabelText('Take photo')).toBeEnabled();
});
