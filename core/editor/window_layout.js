// Positions windows in the scrolled content. A placement is `{ window, top, bottom }`, in points. The text between
// two placements is not drawn, and stands as blank space whose height absorbs the error of every estimate.
import { clampOffset } from '../text/change.js';
import { findMovedText } from '../text/tracking.js';
import { getStartAfter } from './window_bounds.js';

const BOTTOM_PADDING = 16;
// The blank space above may be this many times larger or smaller than its estimate before it is corrected.
const MAX_DENSITY_ERROR = 2;
// A smaller gap, in points, gets no new window. Otherwise rounding errors would add and drop one without end.
const MIN_NEW_WINDOW_GAP = 2;
const TRACKED_LENGTH = 60;

export const findPlacement = ({ placements }, offset) =>
    placements.findLast(({ window }) => window.start <= offset) ?? placements[0];

/** Returns the adjoining placements that cover `minY` to `maxY`, given the `top` of `anchorWindow`. */
function placeRun(windows, geometry, anchorWindow, top, { minY, maxY }) {
    const run = [{ window: anchorWindow, top, bottom: top + geometry.getHeight(anchorWindow) }];
    const drawnWindows = windows.all;
    const shouldPlace = (window, gap) => window && (gap >= MIN_NEW_WINDOW_GAP || drawnWindows.includes(window));
    while (run[0].top > minY) {
        const window = windows.getWindowBefore(run[0].window);
        if (!shouldPlace(window, run[0].top - minY)) break;
        run.unshift({ window, top: run[0].top - geometry.getHeight(window), bottom: run[0].top });
    }
    while (run.at(-1).bottom < maxY) {
        const window = windows.getWindowAfter(run.at(-1).window);
        if (!shouldPlace(window, maxY - run.at(-1).bottom)) break;
        run.push({ window, top: run.at(-1).bottom, bottom: run.at(-1).bottom + geometry.getHeight(window) });
    }
    return run;
}

/**
 * Makes `windows` cover `span`, a `{ minY, maxY }`, with the top of `anchorWindow` at `anchorTop`. Returns
 * `{ placements, contentHeight, shift }`. `shift` is how far everything had to move to fit the space above.
 */
export function layOutWindows({ note, windows, geometry }, anchorWindow, anchorTop, span) {
    const { text } = note;
    const run = placeRun(windows, geometry, anchorWindow, anchorTop, span);
    windows.retain((window) => run.some((placement) => placement.window === window));

    const [first] = run;
    const { active } = windows;
    const isActiveAbove = active.start < first.window.start;
    const lengthAbove = first.window.start - (isActiveAbove ? getStartAfter(text, active.end) - active.start : 0);
    const spaceAbove = first.top - (isActiveAbove ? geometry.getHeight(active) : 0);
    const density = geometry.getDensity(note);
    const error = spaceAbove / (lengthAbove * density);
    const isTolerable = lengthAbove > 0 && error >= 1 / MAX_DENSITY_ERROR && error <= MAX_DENSITY_ERROR;
    const densityAbove = isTolerable ? density * error : density;

    let [offset, bottom] = [0, 0];
    const placements = windows.all.map((window) => {
        const gapDensity = window.start <= first.window.start ? densityAbove : density;
        const top = bottom + Math.max(0, window.start - offset) * gapDensity;
        offset = getStartAfter(text, window.end);
        bottom = top + geometry.getHeight(window);
        return { window, top, bottom };
    });
    return {
        placements,
        contentHeight: bottom + (text.length + 1 - offset) * density + BOTTOM_PADDING,
        shift: placements.find(({ window }) => window === first.window).top - first.top,
    };
}

/** Returns the corners `{ offset, y }` between which offsets and heights are taken to be proportional. */
function listCorners({ placements, contentHeight }, text) {
    const corners = placements.flatMap(({ window, top, bottom }) => [
        { offset: window.start, y: top },
        { offset: window.end, y: bottom },
    ]);
    return [{ offset: 0, y: 0 }, ...corners, { offset: text.length, y: contentHeight }];
}

/** Returns the estimated offset of `text` that `layout` has at `y`. */
function estimateOffsetAt(layout, text, y) {
    const corners = listCorners(layout, text);
    const index = corners.findIndex((corner) => corner.y > y);
    if (index <= 0) return index === 0 ? 0 : text.length;
    const [above, below] = [corners[index - 1], corners[index]];
    return clampOffset(text, above.offset + ((below.offset - above.offset) * (y - above.y)) / (below.y - above.y));
}

/** Returns the estimated `offset` at `y`, with a copy of the placement that holds it, which later edits leave alone. */
export function captureRowAt(layout, text, y) {
    const offset = estimateOffsetAt(layout, text, y);
    const { window, top, bottom } = findPlacement(layout, offset);
    return { offset, window, top, bottom, text: window.text, start: window.start, end: window.end };
}

/** Returns where the text at a captured row stands in `text` after `change`, or null if it is gone or has moved far. */
export function trackRow(row, text, change) {
    const { offset } = row;
    if (!change || change.from >= offset) return offset;
    const growth = change.insert.length - (change.to - change.from);
    if (change.to <= offset) return offset + growth;
    const sample = row.text.slice(offset - row.start, offset - row.start + TRACKED_LENGTH);
    if (text.startsWith(sample, offset)) return offset;
    const index = findMovedText(text, sample, offset, change);
    return index === -1 ? null : index;
}

/** Returns the `{ offset, y }` to hold still for a view at `scrollY`: the start of a window in `span`, if there is one. */
export function chooseAnchor(layout, text, scrollY, { minY, maxY }) {
    const nearby = layout.placements.filter(({ top, bottom }) => bottom > minY && top < maxY);
    const placement = nearby.find(({ bottom }) => bottom > scrollY) ?? nearby.at(-1);
    if (placement) return { offset: placement.window.start, y: placement.top };
    return { offset: estimateOffsetAt(layout, text, scrollY), y: scrollY };
}
