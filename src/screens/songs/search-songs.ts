import type { Song } from '@/services/music-picker';

/** Lower case without accents. */
function normaliseText(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();
}

/** Returns the songs whose title and artist together contain every word of `query`. */
export function searchSongs(songs: Song[], query: string): Song[] {
    const words = normaliseText(query).split(/\s+/);

    return songs.filter(({ title, artist }) => {
        const searchedText = normaliseText(`${title} ${artist ?? ''}`);

        return words.every((word) => searchedText.includes(word));
    });
}
