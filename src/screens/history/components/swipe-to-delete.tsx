import { type FC, type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/icon';
import { Pressable } from '@/components/pressable';

interface SwipeToDeleteProps extends PropsWithChildren {
    /** The list recycles rows, so an open row closes when this changes. */
    itemId: string;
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
    deleteLabel,
    onPress,
    onDelete,
    children,
}) => {
    const swipeableRef = useRef<SwipeableMethods>(null);
    const [openItemId, setOpenItemId] = useState<string | null>(null);
    const isOpen = openItemId === itemId;

    useEffect(() => swipeableRef.current?.reset(), [itemId]);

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
                    accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
                    onAccessibilityAction={({ nativeEvent }) =>
                        nativeEvent.actionName === 'delete' && onDelete()
                    }
                    onPress={() => !isOpen && onPress()}
                >
                    {children}
                </Pressable>
            </View>
        </Swipeable>
    );
};
