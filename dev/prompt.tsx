import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { Text } from '@/components/text';
import type { AlertOptions } from '@/services/dialogs';
import type { FC } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

interface Prompt extends AlertOptions {
    buttons: { label: string; onPress: () => void }[];
}

const BACKDROP_STYLE = {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: 'rgba(0, 0, 0, 0.7)',
} as const;

const usePrompts = create<{ prompts: Prompt[] }>(() => ({ prompts: [] }));

/** Takes the place of the phone's alerts and pickers. Resolves to the chosen value. */
export function showPrompt<Value>(
    { title, message }: AlertOptions,
    choices: { label: string; value: Value }[],
): Promise<Value> {
    return new Promise((resolve) => {
        const buttons = choices.map(({ label, value }) => ({
            label,
            onPress: () => {
                usePrompts.setState(({ prompts }) => ({ prompts: prompts.slice(1) }));
                resolve(value);
            },
        }));

        usePrompts.setState(({ prompts }) => ({
            prompts: [...prompts, { title, message, buttons }],
        }));
    });
}

export const PromptHost: FC = () => {
    const [prompt] = usePrompts().prompts;

    if (!prompt) {
        return null;
    }

    return (
        <View style={BACKDROP_STYLE} role="alertdialog" aria-label={prompt.title}>
            <Card>
                <Text variant="subheading" isCentered>
                    {prompt.title}
                </Text>
                <Text
                    variant="smallBody"
                    color="secondaryText"
                    isCentered
                    style={{ marginBottom: 8 }}
                >
                    {prompt.message}
                </Text>
                {prompt.buttons.map((button) => (
                    <Button key={button.label} variant="raised" isSmall {...button} />
                ))}
            </Card>
        </View>
    );
};
