import {makeStyles} from '@rneui/themed';
import {type ReactElement, useEffect, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useDiscardConfirmation} from '../../navigation/useDiscardConfirmation';
import {useNavigation} from '../../navigation/useNavigation';
import type {LocalMedia} from '../../platform/LocalMedia';
import {CameraCapture, type CameraSettings} from './CameraCapture';
import {CameraReview} from './CameraReview';

const useStyles = makeStyles(({colors}) => ({
    screen: {flex: 1, backgroundColor: colors.mediaBackground},
}));

export default function Camera({mediaTypes, onFinish}: ScreenProps<'Dishes/Camera'>): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const [capturedMedia, setCapturedMedia] = useState<LocalMedia | null>(null);
    const [settings, setSettings] = useState<CameraSettings>({
        mediaType: mediaTypes[0] ?? 'photo',
        position: 'back',
        isFlashEnabled: false,
    });
    useDiscardConfirmation(capturedMedia !== null, `This ${settings.mediaType} won't be saved.`);

    // Every way of closing the screen unmounts it.
    useEffect(() => () => onFinish(null), [onFinish]);

    function acceptMedia(): void {
        onFinish(capturedMedia);
        navigation.dismissModal();
    }

    return (
        <View style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
            {capturedMedia === null ? (
                <CameraCapture
                    mediaTypes={mediaTypes}
                    settings={settings}
                    onChangeSettings={changes => setSettings({...settings, ...changes})}
                    onCapture={setCapturedMedia}
                />
            ) : (
                <CameraReview media={capturedMedia} onRetake={() => setCapturedMedia(null)} onAccept={acceptMedia} />
            )}
        </View>
    );
}

Camera.options = createScreenOptions({title: 'Camera', isImmersive: true});
