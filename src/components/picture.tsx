import { Image, type ImageProps } from 'expo-image';
import type { FC } from 'react';

/** A URI or an asset module. */
export type PictureSource = string | number | null;

interface PictureProps extends Pick<ImageProps, 'blurRadius' | 'recyclingKey'> {
    source: PictureSource;
    opacity?: number;
}

/** Covers its parent. It has no disk cache, in which a frame would outlive its deleted video. */
export const Picture: FC<PictureProps> = ({ opacity, ...imageProps }) => (
    <Image
        cachePolicy="memory"
        style={{ position: 'absolute', width: '100%', height: '100%', opacity }}
        {...imageProps}
    />
);
