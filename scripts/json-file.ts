import { readFileSync } from 'node:fs';
import { z } from 'zod';

function describeError(error: unknown): string {
    if (error instanceof z.ZodError) {
        const [{ path, message }] = error.issues;

        return `${z.core.toDotPath(path) || 'root'}: ${message}`;
    }

    const { message } = error as Error;

    return error instanceof SyntaxError ? `invalid JSON: ${message}` : message;
}

/** Throws a one-line error that names `path` and the cause when the file does not match `schema`. */
export function readJsonFile<Value>(path: string, schema: z.ZodType<Value>): Value {
    try {
        // TextDecoder removes a byte order mark, which JSON.parse rejects.
        return schema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))));
    } catch (error) {
        throw new Error(`${path}: ${describeError(error).replace(/\s+/g, ' ')}`, { cause: error });
    }
}
