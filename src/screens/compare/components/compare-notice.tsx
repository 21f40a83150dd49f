import { router } from 'expo-router';
import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/layout/stacks';
import { formatPartList } from '@/components/scores/format-part-list';
import { ScoreChangeBadge } from '@/components/scores/score-change-badge';
import { Text } from '@/components/text';
import { t } from '@/locale';
import { formatScoreChange } from '@/locale/format';
import { findOutOfViewParts, type Score } from '@/scoring';
import type { ActiveComparison } from '@/stores/comparison';
import type { TextVariant } from '@/theme';

interface NoticeProps extends PropsWithChildren {
    text: string;
    icon?: IconName;
    textVariant?: TextVariant;
}

const styles = StyleSheet.create((theme) => ({
    notice: {
        padding: theme.spacing(1),
        paddingLeft: theme.spacing(3.5),
        borderRadius: theme.radius.large,
        backgroundColor: theme.colors.surface,
    },
    text: { flex: 1, paddingVertical: theme.spacing(1) },
}));

const Notice: FC<NoticeProps> = ({ text, icon = 'alert', textVariant = 'caption', children }) => (
    <Row gap={2} style={styles.notice} role="status">
        <Icon name={icon} size={18} color="accentText" />
        <Text variant={textVariant} style={styles.text} isCompact numberOfLines={3}>
            {text}
        </Text>
        {children}
    </Row>
);

const SectionResult: FC<{ before: Score; after: number }> = ({ before, after }) => {
    if (before === null) {
        return (
            <Notice
                icon="target"
                textVariant="label"
                text={t('compare.notice.sectionScore', { after })}
            />
        );
    }

    return (
        <Notice
            icon="target"
            textVariant="label"
            text={t('compare.notice.sectionChange', { before, after })}
        >
            <ScoreChangeBadge change={after - before} label={formatScoreChange(after - before)} />
        </Notice>
    );
};

/** The one most important remark on the scores, if there is any. */
export const CompareNotice: FC<{ active: ActiveComparison }> = ({ active }) => {
    const { comparison, section, previousSectionScore } = active;

    if (comparison === null) {
        return <Notice text={t('compare.notice.playbackOnly')} />;
    }
    if (comparison.overall === null) {
        return <Notice text={t('compare.notice.nothingScored')} />;
    }
    if (!comparison.isAligned) {
        return (
            <Notice text={t('compare.notice.notAligned')}>
                <Button
                    label={t('compare.notice.syncByHand')}
                    variant="accent"
                    isSmall
                    onPress={() => router.navigate('/sync')}
                />
            </Notice>
        );
    }
    if (section) {
        return <SectionResult before={previousSectionScore} after={comparison.overall} />;
    }

    const outOfViewParts = findOutOfViewParts(comparison);

    if (outOfViewParts.length === 0) {
        return null;
    }

    return (
        <Notice text={t('compare.notice.outOfView', { parts: formatPartList(outOfViewParts) })} />
    );
};
