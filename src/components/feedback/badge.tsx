import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName, TextVariant } from '@/theme';

import { Icon, type IconName } from '../icon';
import { Row } from '../layout/stacks';
import { Text } from '../text';

const TONE_COLORS = {
    neutral: { fill: 'raised', content: 'text' },
    accent: { fill: 'accent', content: 'onAccent' },
    overVideo: { fill: 'videoScrim', content: 'onVideo' },
    recording: { fill: 'record', content: 'onAccent' },
    gain: { fill: 'gainFill', content: 'gainText' },
    loss: { fill: 'lossFill', content: 'lossText' },
} as const;

export type BadgeTone = keyof typeof TONE_COLORS;

interface BadgeProps {
    label: string;
    tone?: BadgeTone;
    icon?: IconName;
    textVariant?: TextVariant;
}

const styles = StyleSheet.create((theme) => ({
    badge: (fill: ColorName) => ({
        flexShrink: 1,
        paddingVertical: theme.spacing(1),
        paddingHorizontal: theme.spacing(2.75),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[fill],
    }),
}));

export const Badge: FC<BadgeProps> = ({
    label,
    tone = 'neutral',
    icon,
    textVariant = 'captionLabel',
}) => {
    const { fill, content } = TONE_COLORS[tone];

    return (
        <Row gap={1.5} style={styles.badge(fill)}>
            {icon && <Icon name={icon} size={14} color={content} />}
            <Text variant={textVariant} color={content} isNumeric isCompact>
                {label}
            </Text>
        </Row>
    );
};
