import type {ReactElement} from 'react';
import type {ImageResource} from 'react-native-navigation';

interface Props {
    icon: ImageResource | undefined;
    isTinted?: boolean;
}

const URL_BY_PATH = import.meta.glob<string>('../../../assets/icons/*.png', {eager: true, import: 'default'});

/** Metro picks the file for the screen's density. Vite resolves an import to the 1x file. */
const HIGH_DENSITY_URL_BY_URL = new Map<unknown, string>(
    Object.entries(URL_BY_PATH).map(([path, url]) => [url, URL_BY_PATH[path.replace('.png', '@3x.png')]]),
);

/** A tinted icon is a template image, drawn in the current text color. */
export function BarIcon({icon, isTinted = true}: Props): ReactElement {
    const image = `url("${HIGH_DENSITY_URL_BY_URL.get(icon)}")`;
    return (
        <span className="bar-icon" style={isTinted ? {maskImage: image} : {background: `${image} center / contain`}} />
    );
}
