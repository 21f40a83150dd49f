import { useNavigation } from 'expo-router';

/** Returns a function that closes the calling screen. A second call closes nothing. */
export function useGoBack(): () => void {
    const navigation = useNavigation();

    return () => {
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };
}
