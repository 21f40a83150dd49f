import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale';
import { MIN_TOUCH_SIZE } from '@/theme';

import { IconButton } from '../buttons/icon-button';
import { Text } from '../text';
import { useGoBack } from '../use-go-back';
import { Column, Row } from './stacks';
import { useIsShortWindow } from '../use-is-short-window';

interface HeaderProps {
    title: string;
    subtitle?: string;
    /** Shows Close instead of Back. */
    isModal?: boolean;
    action?: ReactNode;
}

const styles = StyleSheet.create((theme) => ({
    header: (isShortWindow: boolean) => ({
        minHeight: theme.spacing(isShortWindow ? 13 : 15),
        paddingHorizontal: theme.gutter,
    }),
    action: { width: MIN_TOUCH_SIZE },
}));

export const Header: FC<HeaderProps> = ({ title, subtitle, isModal = false, action }) => {
    const goBack = useGoBack();
    const isShortWindow = useIsShortWindow();

    return (
        <Row gap={2} style={styles.header(isShortWindow)}>
            <IconButton
                icon={isModal ? 'close' : 'chevronLeft'}
                label={t(isModal ? 'common.close' : 'common.back')}
                onPress={goBack}
            />
            <Column isFlexible>
                <Text
                    variant="subheading"
                    role="heading"
                    isCentered
                    isCompact
                    maxFontSizeMultiplier={1.15}
                >
                    {title}
                </Text>
                {subtitle !== undefined && (
                    <Text variant="caption" color="secondaryText" isCentered isCompact>
                        {subtitle}
                    </Text>
                )}
            </Column>
            <View style={styles.action}>{action}</View>
        </Row>
    );
};
