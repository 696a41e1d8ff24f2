import type {ReactElement} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import type {ColorName} from '../styles/colors';
import {useColors} from '../styles/useColors';

interface Props {
    size?: number;
    color?: ColorName;
}

const DOME_PATH = 'M7 45a25 25 0 0 1 50 0z';
const HIGHLIGHT_PATH =
    'M13.2 39.4a19.6 19.6 0 0 1 10.6-12.2a1.9 1.9 0 0 1 1.6 3.4a15.8 15.8 0 0 0-8.6 9.9a1.9 1.9 0 0 1-3.6-1.1z';

export function Logo({size = 64, color = 'primary'}: Props): ReactElement {
    const fill = useColors()[color];

    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
            <Circle cx={32} cy={15.5} r={4.2} fill={fill} />
            <Path d={`${DOME_PATH}${HIGHLIGHT_PATH}`} fill={fill} fillRule="evenodd" />
            <Rect x={3} y={48} width={58} height={5.5} rx={2.75} fill={fill} />
        </Svg>
    );
}
