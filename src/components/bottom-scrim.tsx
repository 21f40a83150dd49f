import { type FC, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { darkColors } from '@/theme';

/** Darkens the bottom of a picture, so that white text on it stays readable. */
export const BottomScrim: FC<{ height: number }> = ({ height }) => {
    const gradientId = useId();

    return (
        <Svg
            width="100%"
            height={height}
            style={{ position: 'absolute', bottom: 0, pointerEvents: 'none' }}
        >
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={darkColors.background} stopOpacity={0} />
                    <Stop offset="0.3" stopColor={darkColors.background} stopOpacity={0.2} />
                    <Stop offset="0.6" stopColor={darkColors.background} stopOpacity={0.6} />
                    <Stop offset="1" stopColor={darkColors.background} stopOpacity={0.85} />
                </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
    );
};
