import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { FC, ReactElement, RefAttributes } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    separator: { height: theme.spacing(2) },
}));

const Separator: FC = () => <View style={styles.separator} />;

/** A recycled list with the screen's gutter and the gap between cards. */
export const List = <Item,>(
    listProps: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>,
): ReactElement => {
    const { theme } = useUnistyles();

    return (
        <FlashList
            contentContainerStyle={{ paddingHorizontal: theme.gutter, paddingBottom: theme.gutter }}
            ItemSeparatorComponent={Separator}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            // By default, rows inserted at the top stay scrolled out of view.
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            {...listProps}
        />
    );
};
