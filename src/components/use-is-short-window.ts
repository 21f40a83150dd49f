import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 750;

/** Whether a player screen must use its smallest controls to leave room for the videos. */
export function useIsShortWindow(): boolean {
    return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
