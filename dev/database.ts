import type { Database } from '@/db';
import initSqlJs from 'sql.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { getAssetUrl } from './clips';
import { hasScenario } from './scenarios';
import { wrapSqlJsDatabase } from './sql-js-database';

const SNAPSHOT_KEY = '/instep.db';

/** Opens an in-memory SQLite database that survives a reload as a snapshot in Cache Storage. */
export async function openPreviewDatabase(): Promise<Database> {
    const sqlJs = await initSqlJs({ locateFile: () => getAssetUrl(sqlJsWasm) });

    if (hasScenario('migrationFailure')) {
        return wrapSqlJsDatabase(new sqlJs.Database().run('create table videos (id)'));
    }

    const cache = await caches.open('instep-preview');
    const snapshot = await (await cache.match(SNAPSHOT_KEY))?.arrayBuffer();
    const sqlite = new sqlJs.Database(snapshot && new Uint8Array(snapshot));
    let saveTimeoutId: ReturnType<typeof setTimeout>;

    function saveSnapshot(): void {
        cache.put(SNAPSHOT_KEY, new Response(sqlite.export().slice()));
        // Exporting reopens the connection, which resets its pragmas.
        sqlite.run('pragma foreign_keys = on');
    }

    return wrapSqlJsDatabase(sqlite, () => {
        clearTimeout(saveTimeoutId);
        saveTimeoutId = setTimeout(saveSnapshot);
    });
}
