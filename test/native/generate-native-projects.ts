import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const COPIED_PATHS = ['app.json', 'package.json', 'plugins', 'assets/images'];

/** Runs `expo prebuild` offline in a temporary directory, which the caller removes. */
export function generateNativeProjects(): string {
    const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'instep-prebuild-'));
    const packagesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');

    for (const copiedPath of COPIED_PATHS) {
        fs.cpSync(
            path.join(PROJECT_DIRECTORY, copiedPath),
            path.join(outputDirectory, copiedPath),
            {
                recursive: true,
            },
        );
    }

    fs.symlinkSync(packagesDirectory, path.join(outputDirectory, 'node_modules'), 'junction');
    execFileSync(
        process.execPath,
        [path.join(packagesDirectory, 'expo/bin/cli'), 'prebuild', '--no-install'],
        {
            cwd: outputDirectory,
            env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
            stdio: 'pipe',
        },
    );

    return outputDirectory;
}
