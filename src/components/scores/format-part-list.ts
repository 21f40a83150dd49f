import { t } from '@/locale';
import type { PartName } from '@/scoring';

type PartGroup = PartName | 'arms' | 'legs';

function getPartGroup(part: PartName, parts: PartName[]): PartGroup {
    if (part.endsWith('Arm') && parts.includes('leftArm') && parts.includes('rightArm')) {
        return 'arms';
    }
    if (part.endsWith('Leg') && parts.includes('leftLeg') && parts.includes('rightLeg')) {
        return 'legs';
    }

    return part;
}

/** Names `parts` inside a sentence, merging pairs: "left arm, torso and legs". */
export function formatPartList(parts: PartName[]): string {
    const groups = new Set(parts.map((part) => getPartGroup(part, parts)));
    const names = [...groups].map((group) => t(`scores.partsInSentence.${group}`));

    if (names.length === 1) {
        return names[0];
    }

    return t('scores.list', {
        first: names.slice(0, -1).join(', '),
        last: names[names.length - 1],
    });
}
