import type { FC } from 'react';

import StatementScreen from '@/screens/statement';

const SafetyRoute: FC = () => <StatementScreen name="safety" />;

export default SafetyRoute;
