export const GRAPH_HEIGHT = 132;

/** Room above the highest point for its label, and below the lowest for the fading area. */
const TOP_INSET = 28;
const BOTTOM_INSET = 24;

/** A narrower range of scores is centred in this span, so that one point is no steep slope. */
const MIN_SCORE_SPAN = 20;

export interface GraphPoint {
    x: number;
    y: number;
}

/** Puts each score at the centre of its own column of the graph. */
export function computeGraphPoints(scores: number[], width: number): GraphPoint[] {
    const lowestScore = Math.min(...scores);
    const highestScore = Math.max(...scores);
    const scoreSpan = Math.max(highestScore - lowestScore, MIN_SCORE_SPAN);
    const topScore = (lowestScore + highestScore + scoreSpan) / 2;
    const plotHeight = GRAPH_HEIGHT - TOP_INSET - BOTTOM_INSET;

    return scores.map((score, index) => ({
        x: ((index + 0.5) * width) / scores.length,
        y: TOP_INSET + ((topScore - score) * plotHeight) / scoreSpan,
    }));
}
