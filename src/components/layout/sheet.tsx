import type { FC, PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale';
import { TRANSITION_DURATION_MS } from '@/theme';

import { IconButton } from '../buttons/icon-button';
import { Text } from '../text';
import { useGoBack } from '../use-go-back';
import { Column, Row } from './stacks';

interface SheetProps extends PropsWithChildren {
    title: string;
    subtitle?: string;
    /** False keeps the screen behind the sheet at full brightness. */
    hasBackdrop?: boolean;
}

const styles = StyleSheet.create((theme, runtime) => ({
    container: (hasBackdrop: boolean) => ({
        flex: 1,
        backgroundColor: hasBackdrop ? theme.colors.backdrop : 'transparent',
    }),
    dismissArea: { flex: 1 },
    sheet: {
        padding: theme.gutter,
        paddingBottom: runtime.insets.bottom + theme.gutter,
        borderTopLeftRadius: theme.radius.card,
        borderTopRightRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
        // Without a backdrop, only this separates the sheet from the cards behind it.
        outlineWidth: 1,
        outlineStyle: 'solid',
        outlineColor: theme.colors.track,
    },
    heading: { paddingLeft: theme.spacing(1) },
}));

/** The content of a route that is presented as a transparent modal. */
export const Sheet: FC<SheetProps> = ({ title, subtitle, hasBackdrop = true, children }) => {
    const goBack = useGoBack();

    return (
        <GestureHandlerRootView>
            <View
                style={styles.container(hasBackdrop)}
                collapsable={false}
                onAccessibilityEscape={goBack}
            >
                <Pressable style={styles.dismissArea} accessible={false} onPress={goBack} />
                <Animated.View entering={FadeInDown.duration(TRANSITION_DURATION_MS)}>
                    <Column gap={3} style={styles.sheet} role="dialog" aria-label={title}>
                        <Row gap={3}>
                            <Column isFlexible style={styles.heading}>
                                <Text variant="heading" role="heading" isCompact>
                                    {title}
                                </Text>
                                {subtitle !== undefined && (
                                    <Text
                                        variant="smallBody"
                                        color="secondaryText"
                                        isCompact
                                        numberOfLines={2}
                                    >
                                        {subtitle}
                                    </Text>
                                )}
                            </Column>
                            <IconButton
                                icon="close"
                                label={t('common.close')}
                                variant="raised"
                                onPress={goBack}
                            />
                        </Row>
                        {children}
                    </Column>
                </Animated.View>
            </View>
        </GestureHandlerRootView>
    );
};
