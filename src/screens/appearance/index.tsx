import type { FC } from 'react';

import { Sheet } from '@/components/layout/sheet';
import { SheetOption } from '@/components/layout/sheet-option';
import { t } from '@/locale';
import { useSettings } from '@/stores';
import { APPEARANCES } from '@/stores/settings';

const APPEARANCE_ICONS = { dark: 'moon', light: 'sun', system: 'phone' } as const;

const AppearanceScreen: FC = () => {
    const { appearance, updateSettings } = useSettings();

    return (
        <Sheet title={t('settings.appearance.title')}>
            {APPEARANCES.map((option) => (
                <SheetOption
                    key={option}
                    icon={APPEARANCE_ICONS[option]}
                    label={t(`settings.appearance.${option}`)}
                    role="radio"
                    aria-checked={option === appearance}
                    onPress={() => updateSettings({ appearance: option })}
                />
            ))}
        </Sheet>
    );
};

export default AppearanceScreen;
