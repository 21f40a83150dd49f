import type { FC } from 'react';

import { Sheet } from '@/components/layout/sheet';
import { SheetOption } from '@/components/layout/sheet-option';
import { useGoBack } from '@/components/use-go-back';
import { useOpenRecording } from '@/hooks/use-open-recording';
import { useIsImporting, usePickVideo } from '@/hooks/use-pick-video';
import { useSlotVideo } from '@/hooks/use-videos';
import { t } from '@/locale';

import { RecordingStrip } from './components/recording-strip';

const MineSourceScreen: FC = () => {
    const goBack = useGoBack();
    const openRecording = useOpenRecording(useSlotVideo('reference')?.id);
    // The sheet stays open under the picker: iOS cannot present one from a closing sheet.
    const pickVideo = usePickVideo('mine', goBack);
    const isImporting = useIsImporting('mine');

    return (
        <Sheet title={t('home.mineSource.title')}>
            <SheetOption
                icon="camera"
                label={t('home.mineSource.record')}
                disabled={isImporting}
                onPress={() => openRecording({ shouldReplace: true })}
            />
            <SheetOption
                icon="library"
                label={t(isImporting ? 'home.importing' : 'home.mineSource.library')}
                disabled={isImporting}
                onPress={pickVideo}
            />
            <RecordingStrip onSelected={goBack} />
        </Sheet>
    );
};

export default MineSourceScreen;
