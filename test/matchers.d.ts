declare namespace jest {
    interface Matchers<R> {
        /** Registered by expo-router/testing-library, which does not declare it. */
        toHavePathname(pathname: string): R;
    }
}
