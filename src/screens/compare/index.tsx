import { Redirect } from 'expo-router';
import type { FC } from 'react';

import { useComparison } from '@/stores';

import { CompareView } from './components/compare-view';

const CompareScreen: FC = () => {
    const { active } = useComparison();

    return active ? <CompareView key={active.sessionId} active={active} /> : <Redirect href="/" />;
};

export default CompareScreen;
