import type { FC } from 'react';

import StatementScreen from '@/screens/statement';

const PrivacyRoute: FC = () => <StatementScreen name="privacy" />;

export default PrivacyRoute;
