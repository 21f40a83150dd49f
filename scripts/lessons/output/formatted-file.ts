import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';

export async function writeFormattedFile(outputPath: string, source: string): Promise<void> {
    const options = await resolveConfig(outputPath);

    writeFileSync(outputPath, await format(source, { ...options, filepath: outputPath }));
}
