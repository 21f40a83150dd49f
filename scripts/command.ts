import path from 'node:path';

/**
 * Calls `command` with the process's arguments as absolute paths. A wrong argument count or a
 * thrown error prints one line to stderr and sets a non-zero exit status.
 */
export function runPathCommand(usage: string, command: (...paths: string[]) => void): void {
    // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
    const callerDirectory = process.env.INIT_CWD ?? '.';
    const paths = process.argv.slice(2).map((argument) => path.resolve(callerDirectory, argument));

    try {
        if (paths.length !== command.length) {
            throw new Error(`Usage: ${usage}`);
        }
        command(...paths);
    } catch (error) {
        console.error((error as Error).message);
        process.exitCode = 1;
    }
}
