import type { ColorName } from '@/theme';

interface ButtonColors {
    fill: ColorName | null;
    content: ColorName;
}

const VARIANT_COLORS = {
    primary: { fill: 'primary', content: 'onPrimary' },
    secondary: { fill: 'surface', content: 'text' },
    raised: { fill: 'raised', content: 'text' },
    accent: { fill: 'accent', content: 'onAccent' },
    overVideo: { fill: 'videoScrim', content: 'onVideo' },
    plain: { fill: null, content: 'text' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
    const colors = VARIANT_COLORS[variant];

    if (!isDisabled) {
        return colors;
    }

    return { fill: variant === 'primary' ? 'surface' : colors.fill, content: 'disabledText' };
}
