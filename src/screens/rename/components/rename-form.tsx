import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type FC, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { TextField } from '@/components/controls/text-field';
import { ScrollContent } from '@/components/layout/screen';
import { Text } from '@/components/text';
import { useGoBack } from '@/components/use-go-back';
import type { Video } from '@/db/schema';
import { useRenameVideo } from '@/hooks/use-videos';
import { getMessage, t } from '@/locale';
import { useServices } from '@/services/context';
import { getVideoTitle } from '@/videos/names';

const styles = StyleSheet.create((theme) => ({
    label: { paddingTop: theme.spacing(4), paddingHorizontal: theme.spacing(5) },
}));

export const RenameForm: FC<{ video: Video }> = ({ video }) => {
    const { dialogs } = useServices();
    const navigation = useNavigation();
    const goBack = useGoBack();
    const renameVideo = useRenameVideo(video.id);
    const [text, setText] = useState(getVideoTitle(video));
    const [isSaved, setIsSaved] = useState(false);
    const name = text.trim();

    usePreventRemove(!isSaved && name !== '' && name !== video.name, async ({ data }) => {
        const shouldDiscard = await dialogs.showConfirmation({
            ...getMessage('videos.rename.discard'),
            confirmLabel: t('videos.rename.discard.confirm'),
            isDestructive: true,
        });

        if (shouldDiscard) {
            navigation.dispatch(data.action);
        }
    });

    useEffect(() => {
        if (isSaved) {
            goBack();
        }
    }, [isSaved, goBack]);

    function saveName(): void {
        if (name !== '') {
            renameVideo(name, { onSuccess: () => setIsSaved(true) });
        }
    }

    return (
        <ScrollContent>
            <Text
                variant="smallBody"
                color={name === '' ? 'destructive' : 'secondaryText'}
                style={styles.label}
                aria-live="polite"
            >
                {t(name === '' ? 'videos.rename.empty' : 'videos.rename.label')}
            </Text>
            <TextField
                icon="edit"
                aria-label={t('videos.rename.label')}
                value={text}
                onChangeText={setText}
                onSubmitEditing={saveName}
                enterKeyHint="done"
                autoFocus
                selectTextOnFocus
            />
            <Button label={t('videos.rename.save')} isDisabled={name === ''} onPress={saveName} />
        </ScrollContent>
    );
};
