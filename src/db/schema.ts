import {
    customType,
    index,
    integer,
    primaryKey,
    real,
    sqliteTable,
    text,
} from 'drizzle-orm/sqlite-core';

import type { PartName, PartScores, Sync, TimeRange } from '@/scoring';

/** Drizzle's own `blob()` needs the global Buffer, which Hermes lacks. */
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

export const videos = sqliteTable('videos', {
    id: text('id').primaryKey(),
    source: text('source', { enum: ['library', 'recording', 'lesson'] }).notNull(),
    /** Null for a recording, which is titled by its date. */
    name: text('name'),
    /** Null for a lesson, and for a deleted video whose row remains for its sessions. */
    relativePath: text('relative_path'),
    assetId: text('asset_id'),
    durationMs: integer('duration_ms').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    fps: real('fps').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    createdAt: text('created_at').notNull(),
});

const createVideoIdColumn = (name: string) =>
    text(name)
        .notNull()
        .references(() => videos.id);

export const poseTracks = sqliteTable('pose_tracks', {
    videoId: createVideoIdColumn('video_id').primaryKey(),
    analysedAt: text('analysed_at').notNull(),
    data: bytes('data').notNull(),
});

/** What is known about the timing of one Mine video against one reference. */
export const videoPairs = sqliteTable(
    'video_pairs',
    {
        referenceId: createVideoIdColumn('reference_id'),
        mineId: createVideoIdColumn('mine_id'),
        expectedOffsetMs: integer('expected_offset_ms').notNull().default(0),
        /** The part of the reference that Mine was recorded for; null for all of it. */
        section: text('section', { mode: 'json' }).$type<TimeRange>(),
        previousSectionScore: integer('previous_section_score'),
        manualSync: text('manual_sync', { mode: 'json' }).$type<Sync>(),
    },
    (table) => [primaryKey({ columns: [table.referenceId, table.mineId] })],
);

export const sessions = sqliteTable(
    'sessions',
    {
        id: text('id').primaryKey(),
        referenceId: createVideoIdColumn('reference_id'),
        mineId: createVideoIdColumn('mine_id'),
        lessonId: text('lesson_id'),
        referenceName: text('reference_name').notNull(),
        overall: integer('overall').notNull(),
        parts: text('parts', { mode: 'json' }).$type<PartScores>().notNull(),
        /** Mean over every scored frame, played or not. Null for a section or if not aligned. */
        wholeVideoScore: integer('whole_video_score'),
        delayMs: integer('delay_ms').notNull(),
        playedMs: integer('played_ms').notNull(),
        offsetMs: integer('offset_ms').notNull(),
        isMirrored: integer('is_mirrored', { mode: 'boolean' }).notNull(),
        isAligned: integer('is_aligned', { mode: 'boolean' }).notNull(),
        coverageRatio: real('coverage_ratio').notNull(),
        worstTMs: integer('worst_t_ms'),
        worstPart: text('worst_part').$type<PartName>(),
        createdAt: text('created_at').notNull(),
    },
    (table) => [
        index('sessions_by_date').on(table.createdAt),
        index('sessions_by_reference').on(table.referenceId, table.createdAt),
        index('sessions_by_mine').on(table.mineId),
    ],
);

/** The source of best scores. An entry outlives its session, so `sessionId` is no foreign key. */
export const progressEntries = sqliteTable(
    'progress_entries',
    {
        sessionId: text('session_id').primaryKey(),
        referenceId: createVideoIdColumn('reference_id'),
        mineId: createVideoIdColumn('mine_id'),
        score: integer('score').notNull(),
        wholeVideoScore: integer('whole_video_score'),
        isComplete: integer('is_complete', { mode: 'boolean' }).notNull(),
        createdAt: text('created_at').notNull(),
    },
    (table) => [index('progress_entries_by_reference').on(table.referenceId)],
);

export type Video = typeof videos.$inferSelect;
export type VideoInsert = typeof videos.$inferInsert;
export type VideoPair = typeof videoPairs.$inferSelect;
export type VideoPairInsert = typeof videoPairs.$inferInsert;
export type VideoPairIds = Pick<VideoPair, 'referenceId' | 'mineId'>;
export type Session = typeof sessions.$inferSelect;
