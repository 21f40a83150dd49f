import { screen } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';

/** Returns how many segments each overlay path with `testId` draws, the reference's first. */
export function countSegments(testId: string) {
    return screen
        .UNSAFE_getAllByType(Path)
        .filter((path) => path.props.testID === testId)
        .map((path) => path.props.jestAnimatedProps.value.d.split('L').length - 1);
}
