import type { FC } from 'react';

import { Sheet } from '@/components/layout/sheet';
import { SheetOption } from '@/components/layout/sheet-option';
import { useGoBack } from '@/components/use-go-back';
import { useChooseSong } from '@/hooks/use-choose-song';
import { t } from '@/locale';
import { useMusic } from '@/stores';

const SongOptionsScreen: FC = () => {
    const { song, removeSong } = useMusic();
    const goBack = useGoBack();
    const chooseSong = useChooseSong(goBack);

    return (
        <Sheet title={song?.title ?? t('music.prompt')} subtitle={song?.artist ?? undefined}>
            <SheetOption icon="music" label={t('music.change')} onPress={() => chooseSong()} />
            <SheetOption
                icon="trash"
                label={t('music.remove')}
                onPress={() => {
                    removeSong();
                    goBack();
                }}
            />
        </Sheet>
    );
};

export default SongOptionsScreen;
