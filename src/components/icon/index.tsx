import type { FC } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme';

import { FILLED_ICON_NAMES, ICON_PATHS, type IconName } from './paths';

export type { IconName };

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

export const Icon: FC<IconProps> = ({ name, size = 22, color = 'text' }) => {
    const { theme } = useUnistyles();

    return (
        <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
            <Path
                d={ICON_PATHS[name]}
                fill={FILLED_ICON_NAMES.includes(name) ? theme.colors[color] : 'none'}
                stroke={theme.colors[color]}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
};
