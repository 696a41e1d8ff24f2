import {useQuery} from '@tanstack/react-query';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {Button, Text} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {ApplicationMock, mockNativeComponents} from 'react-native-navigation/Mock';

import {createTestPlatform, type TestPlatform} from '../../dev/fakes/memory/createTestPlatform';
import {createDefaultOptions, createScreenOptions} from '../../src/navigation/options';
import {registerOverlay} from '../../src/navigation/Overlay';
import {useDiscardConfirmation} from '../../src/navigation/useDiscardConfirmation';
import {useIsScreenVisible} from '../../src/navigation/useIsScreenVisible';
import {useNavigation} from '../../src/navigation/useNavigation';
import {useTopBar} from '../../src/navigation/useTopBar';
import {wrapScreen} from '../../src/navigation/wrapScreen';
import {createServices} from '../../src/services/Services';
import {getVisibleScreen} from '../support/renderApp';

let platform: TestPlatform;

/** Shows `RootScreen`, which can open `SecondScreen` under the name of a real route. */
function renderScreens(RootScreen: () => ReactElement | null, SecondScreen = () => <Text>Second</Text>) {
    platform = createTestPlatform();
    const services = createServices(platform);
    const options = createScreenOptions();

    function showRoot() {
        registerOverlay(services);
        Navigation.registerComponent('Root', () => wrapScreen(Object.assign(RootScreen, {options}), services));
        Navigation.registerComponent('Auth/SignIn', () => wrapScreen(Object.assign(SecondScreen, {options}), services));
        Navigation.setRoot({root: {stack: {children: [{component: {name: 'Root'}}]}}});
    }
    mockNativeComponents();
    render(<ApplicationMock entryPoint={showRoot} />);
}

function OpenButton() {
    const navigation = useNavigation();
    return <Button title="Open" onPress={() => navigation.showModal('Auth/SignIn')} />;
}

function createQueryScreen(queryFn: () => string) {
    return function QueryScreen() {
        const {data} = useQuery({queryKey: ['value'], queryFn});
        return (
            <>
                <Text>{data}</Text>
                <Text>{useIsScreenVisible() ? 'Visible' : 'Hidden'}</Text>
                <OpenButton />
            </>
        );
    };
}

function UnsavedForm() {
    useDiscardConfirmation(true);
    return <Text>Form</Text>;
}

async function openModal() {
    await act(async () => fireEvent.press(screen.getByText('Open')));
}

async function closeModal() {
    await act(async () => fireEvent.press(screen.getByTestId('close')));
}

test('reports a covered screen as not visible', async () => {
    renderScreens(createQueryScreen(() => 'value'));
    await screen.findByText('Visible');

    await openModal();

    expect(screen.getByText('Hidden')).toBeOnTheScreen();
});

// On a phone, the safe area provider renders its children only after the screen has appeared.
test('reports a screen as visible when it mounts after its appear event', async () => {
    mockNativeComponents();
    const Screen = Object.assign(
        createQueryScreen(() => 'value'),
        {options: createScreenOptions()},
    );
    const WrappedScreen = wrapScreen(Screen, createServices(createTestPlatform()));

    render(<WrappedScreen componentId="late" />);

    await screen.findByText('value');
    expect(screen.getByText('Visible')).toBeOnTheScreen();
});

test("refetches a screen's queries when it appears again", async () => {
    renderScreens(createQueryScreen(jest.fn().mockReturnValueOnce('first').mockReturnValue('second')));
    await screen.findByText('first');
    await openModal();

    await closeModal();

    expect(await screen.findByText('second')).toBeOnTheScreen();
});

test("refetches a screen's queries after reconnecting", async () => {
    renderScreens(createQueryScreen(jest.fn().mockReturnValueOnce('first').mockReturnValue('second')));
    await screen.findByText('first');

    act(() => platform.network.setOnline(false));
    act(() => platform.network.setOnline(true));

    expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('makes no request for a covered screen', async () => {
    const queryFn = jest.fn(() => 'value');
    renderScreens(createQueryScreen(queryFn));
    await screen.findByText('value');
    await openModal();

    await act(async () => platform.network.setOnline(false));
    await act(async () => platform.network.setOnline(true));

    expect(queryFn).toHaveBeenCalledTimes(1);
});

test('opens a screen once on a double tap', async () => {
    renderScreens(OpenButton);

    await act(async () => {
        fireEvent.press(screen.getByText('Open'));
        fireEvent.press(screen.getByText('Open'));
    });

    expect(screen.getAllByText('Second')).toHaveLength(1);
});

test("calls a top bar button's handler", async () => {
    const onPress = jest.fn();
    renderScreens(function TopBarScreen() {
        useTopBar({buttons: [{id: 'save', label: 'Save', onPress}]});
        return null;
    });

    fireEvent.press(await screen.findByText('Save'));

    expect(onPress).toHaveBeenCalledTimes(1);
});

test('keeps a form with unsaved input open until the user confirms', async () => {
    renderScreens(OpenButton, UnsavedForm);
    await openModal();

    await closeModal();
    expect(getVisibleScreen().getByText('Form')).toBeOnTheScreen();
    fireEvent.press(await screen.findByText('Discard'));

    await waitFor(() => expect(screen.queryByText('Form')).not.toBeOnTheScreen());
});

test('keeps the native back button and gestures from leaving a form with unsaved input', async () => {
    const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');

    renderScreens(UnsavedForm);
    await screen.findByText('Form');

    expect(mergeOptions).toHaveBeenLastCalledWith(expect.any(String), {
        popGesture: false,
        hardwareBackButton: {dismissModalOnPress: false, popStackOnPress: false},
        topBar: {backButton: {...createDefaultOptions().topBar?.backButton, popStackOnPress: false}},
    });
    mergeOptions.mockRestore();
});

test('reports a rendering error and offers Retry', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const error = new Error('rendering failed');

    renderScreens(() => {
        throw error;
    });

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
    expect(platform.crashReporter.errors).toEqual([error]);
    consoleError.mockRestore();
});
