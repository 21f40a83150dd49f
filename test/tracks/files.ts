import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Creates a temporary directory that is removed after the calling test file. */
export function createTemporaryDirectory() {
    const directory = mkdtempSync(path.join(os.tmpdir(), 'instep-'));

    afterAll(() => rmSync(directory, { recursive: true }));

    return {
        /** Returns the absolute path of the new file. */
        writeFile(fileName: string, text: string): string {
            writeFileSync(path.join(directory, fileName), text);

            return path.join(directory, fileName);
        },

        /** Runs one of the project's npm scripts from the directory. */
        runScript(scriptName: string, ...scriptArguments: string[]) {
            const npmArguments = [
                '--prefix',
                PROJECT_DIRECTORY,
                'run',
                '-s',
                scriptName,
                '--',
                ...scriptArguments,
            ];

            return spawnSync('npm', npmArguments, { cwd: directory, encoding: 'utf8' });
        },
    };
}
