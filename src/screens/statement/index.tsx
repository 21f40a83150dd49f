import type { FC } from 'react';

import { Card } from '@/components/layout/card';
import { Header } from '@/components/layout/header';
import { Screen, ScrollContent } from '@/components/layout/screen';
import { Text } from '@/components/text';
import { t } from '@/locale';

const StatementScreen: FC<{ name: 'privacy' | 'safety' }> = ({ name }) => (
    <Screen>
        <Header title={t(`settings.${name}.title`)} />
        <ScrollContent gap={2}>
            {t(`settings.${name}.sections`, { returnObjects: true }).map(({ title, body }) => (
                <Card key={title}>
                    <Text variant="subheading" role="heading">
                        {title}
                    </Text>
                    <Text color="secondaryText">{body}</Text>
                </Card>
            ))}
        </ScrollContent>
    </Screen>
);

export default StatementScreen;
