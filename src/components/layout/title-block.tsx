import type { FC } from 'react';

import { Text } from '../text';
import { Column } from './stacks';

interface TitleBlockProps {
    title: string;
    subtitle: string;
}

/** The text of a list row. It takes the width that the row's other content leaves. */
export const TitleBlock: FC<TitleBlockProps> = ({ title, subtitle }) => (
    <Column isFlexible>
        <Text variant="label" isNarrow numberOfLines={3}>
            {title}
        </Text>
        <Text variant="smallBody" color="secondaryText" isNarrow numberOfLines={2}>
            {subtitle}
        </Text>
    </Column>
);
