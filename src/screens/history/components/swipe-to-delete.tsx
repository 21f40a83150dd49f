import { type FC, type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/icon';
import { Pressable } from '@/components/pressable';

interface SwipeToDeleteProps extends PropsWithChildren {
    /** The list recycles rows, so an open row closes when this changes. */
    itemId: string;
    /** Describes the whole row, which is one stop for a screen reader. */
    label: string;
    deleteLabel: string;
    onPress: () => void;
    onDelete: () => void;
}

const styles = StyleSheet.create((theme) => ({
    action: {
        width: 76,
        marginLeft: theme.spacing(2),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.destructive,
    },
    // Hides the action while the pressed row is translucent.
    backing: { borderRadius: theme.radius.card, backgroundColor: theme.colors.background },
}));

/** A pressable row that a swipe, or a screen reader's action, deletes. */
export const SwipeToDelete: FC<SwipeToDeleteProps> = ({
    itemId,
    label,
    deleteLabel,
    onPress,
    onDelete,
    children,
}) => {
    const swipeableRef = useRef<SwipeableMethods>(null);
    const [openItemId, setOpenItemId] = useState<string | null>(null);
    const isOpen = openItemId === itemId;

    useEffect(() => {
        if (openItemId !== null && openItemId !== itemId) {
            // `reset` skips the animation, but only `close` gives taps back to the row.
            swipeableRef.current?.reset();
            swipeableRef.current?.close();
        }
    }, [itemId, openItemId]);

    return (
        <Swipeable
            ref={swipeableRef}
            testID={`swipe-${itemId}`}
            containerStyle={{ overflow: 'visible' }}
            friction={1.5}
            overshootRight={false}
            onSwipeableOpenStartDrag={() => setOpenItemId(itemId)}
            onSwipeableWillClose={() => setOpenItemId(null)}
            renderRightActions={() => (
                <Pressable
                    style={styles.action}
                    aria-label={deleteLabel}
                    aria-hidden={!isOpen}
                    disabled={!isOpen}
                    onPress={onDelete}
                >
                    <Icon name="trash" size={24} color="onVideo" />
                </Pressable>
            )}
        >
            <View style={styles.backing}>
                <Pressable
                    aria-label={label}
                    accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
                    onAccessibilityAction={({ nativeEvent }) =>
                        nativeEvent.actionName === 'delete' && onDelete()
                    }
                    onPress={() => !isOpen && onPress()}
                >
                    <View aria-hidden>{children}</View>
                </Pressable>
            </View>
        </Swipeable>
    );
};
