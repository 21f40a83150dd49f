// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';
import { createInstance, type ParseKeys } from 'i18next';

import analysis from './en/analysis.json';
import common from './en/common.json';
import compare from './en/compare.json';
import history from './en/history.json';
import home from './en/home.json';
import lessons from './en/lessons.json';
import music from './en/music.json';
import playback from './en/playback.json';
import recording from './en/recording.json';
import review from './en/review.json';
import scores from './en/scores.json';
import settings from './en/settings.json';
import videos from './en/videos.json';

const translation = {
    analysis,
    common,
    compare,
    history,
    home,
    lessons,
    music,
    playback,
    recording,
    review,
    scores,
    settings,
    videos,
};

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof translation };
    }
}

const i18n = createInstance();

i18n.init({
    lng: 'en',
    resources: { en: { translation } },
    interpolation: { escapeValue: false },
});

export const { t } = i18n;

type GroupOf<Key> = Key extends `${infer Group}.message` ? Group : never;

/** Returns the `title` and `message` under `group`, for a dialog or an empty state. */
export function getMessage(group: GroupOf<ParseKeys>): { title: string; message: string } {
    return { title: t(`${group}.title`), message: t(`${group}.message`) };
}
