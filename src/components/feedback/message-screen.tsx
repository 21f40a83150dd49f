import type { FC } from 'react';

import { EmptyState, type EmptyStateProps } from './empty-state';
import { Screen, ScrollContent } from '../layout/screen';

/** A whole screen that holds one message and its action. */
export const MessageScreen: FC<Required<EmptyStateProps>> = (props) => (
    <Screen>
        <ScrollContent>
            <EmptyState {...props} />
        </ScrollContent>
    </Screen>
);
