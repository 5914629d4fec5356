import { Observable } from '../observable.js';
import { caretAt, carrySelection, clampOffset } from '../text/change.js';
import { FieldController } from './field_controller.js';
import { ScrollPosition } from './scroll_position.js';
import { TextGeometry } from './text_geometry.js';
import { captureRowAt, chooseAnchor, findPlacement, layOutWindows, trackRow } from './window_layout.js';

/** How far beyond the visible area text is drawn, in points. */
const OVERSCAN = 600;
/** After a jump, the target's row is this far down the view, which is above a keyboard or the Tools sheet. */
const JUMP_FRACTION = 0.3;

/**
 * Decides which windows of a note are drawn, where they stand, and where the view scrolls. The view draws `layout`
 * and `probeText`, reports their sizes to `applyMeasurements`, and follows the requests of `scrollX` and `scrollY`.
 */
export class TextViewport extends Observable {
    /** `{ placements, contentHeight }`, from `layOutWindows`. */
    layout;
    /** A text whose height the view must measure, or undefined. */
    probeText;
    /** Whether the writer's last action was in the field, so that the view keeps the caret visible. */
    isFollowingCaret = false;
    #note;
    #height;
    /**
     * The `{ offset, y }` of a row that holds still while the text around it is laid out. With a `formerRow`, `y` is
     * the top of that row's former window, and the row's distance from it has yet to be added.
     */
    #anchor;
    /** The `{ offset, isJump, maxY }` to bring into view, or null. It lapses if its row is above the view or below `maxY`. */
    #revealTarget = null;
    /** The row at the top of the view in the last measured layout, from `captureRowAt`, or null. */
    #topRow = null;
    #hasMoved = false;

    /** `metrics` is `{ width, height, rowHeight, columnWidth, wrapLines }`. */
    constructor(note, clock, metrics) {
        super();
        this.#note = note;
        this.#height = metrics.height;
        this.geometry = new TextGeometry(metrics);
        this.fields = new FieldController(note, { clock, columnCount: this.geometry.columnCount });
        this.scrollX = new ScrollPosition(clock);
        this.scrollY = new ScrollPosition(clock, () => this.#handleScroll());
        this.#restorePosition();
        this.#layOut();
    }

    /** Starts following the note. Returns a function that stops. */
    connect() {
        const disconnectFields = this.fields.connect();
        const unsubscribe = this.fields.subscribe((event) => this.#handleFieldUpdate(event));
        this.#handleFieldUpdate({});
        return () => {
            unsubscribe();
            disconnectFields();
            this.scrollX.stopWaiting();
            this.scrollY.stopWaiting();
        };
    }

    handleDragStart() {
        this.scrollY.stopWaiting();
        this.isFollowingCaret = false;
        this.emit();
    }

    /** Takes the view's `size`, a Map of heights by window, and the probe's `{ text, height }`. Each may be missing. */
    applyMeasurements({ size, windowHeights, probe }) {
        const { geometry, fields } = this;
        const { active } = fields.windows;
        const activeHeight = geometry.getHeight(active);
        if (size) this.#resize(size);
        for (const [window, height] of windowHeights) geometry.setHeight(window, height);
        if (probe) geometry.setProbeHeight(probe.text, probe.height);
        const hasCaret = active.selection.start === active.selection.end;
        const hasResized = Math.abs(geometry.getHeight(active) - activeHeight) >= 1;
        if (this.isFollowingCaret && hasCaret && hasResized) this.#followCaret();
        this.#update();
    }

    get #span() {
        return { minY: this.scrollY.value - OVERSCAN, maxY: this.scrollY.value + this.#height + OVERSCAN };
    }

    get #maxScrollY() {
        return Math.max(0, this.layout.contentHeight - this.#height);
    }

    get #isMeasured() {
        return !this.probeText && this.layout.placements.every(({ window }) => this.geometry.isMeasured(window));
    }

    #resize({ width, height }) {
        if (Math.abs(width - this.geometry.width) >= 1) {
            if (this.#topRow) this.#anchor = { offset: this.#topRow.offset, y: this.scrollY.value };
            this.geometry.setWidth(width);
            this.fields.windows.columnCount = this.geometry.columnCount;
        }
        // The keyboard must not cover a caret that was visible.
        if (height < this.#height && this.fields.focusedWindow) this.#followCaret(this.scrollY.value + this.#height);
        this.#height = height;
    }

    #followCaret(maxY) {
        this.#revealTarget ??= { offset: this.fields.windows.active.selection.end, maxY };
    }

    #handleScroll() {
        // iOS reports offsets past both ends while it bounces.
        this.scrollY.value = Math.max(0, Math.min(this.scrollY.value, this.#maxScrollY));
        this.#hasMoved = true;
        this.#chooseAnchor();
        this.#update();
    }

    #handleFieldUpdate({ change, isFromField }) {
        const note = this.#note;
        if (change || isFromField) {
            this.isFollowingCaret = isFromField;
            this.#hasMoved = true;
        }
        if (change) this.#revealTarget = null;
        this.#mapAnchor(change, isFromField);
        if (note.takeRevealRequest()) this.#startReveal(note.selection.start);
        else if (change && isFromField && !this.#isNearView(note.selection.end)) this.#startReveal(note.selection.end);
        this.#update();
    }

    /** Text that is added, removed or redrawn above the view must not move what is shown. */
    #mapAnchor(change, isFromField) {
        if (change) this.#anchor.offset = carrySelection(caretAt(this.#anchor.offset), change).start;
        const row = this.#topRow;
        const isAboveView = change && !isFromField && change.from < row?.offset;
        if (!isAboveView && row?.window.start === row?.start) return;
        this.#topRow = null;
        const offset = trackRow(row, this.#note.text, change);
        if (offset !== null) this.#anchor = { offset, y: row.top, formerRow: row };
    }

    /** Whether `offset` is in a window that is at least partly visible. */
    #isNearView(offset) {
        this.#layOut();
        const viewTop = this.scrollY.value;
        return this.layout.placements.some(
            ({ window, top, bottom }) =>
                window.start <= offset && offset <= window.end && bottom >= viewTop && top <= viewTop + this.#height,
        );
    }

    #startReveal(offset) {
        const isJump = !this.#isNearView(offset);
        if (isJump) {
            this.#anchor = { offset, y: offset * this.geometry.getDensity(this.#note) };
            this.scrollY.scrollTo(this.#anchor.y - this.#height * JUMP_FRACTION);
        }
        this.#revealTarget = { offset, isJump };
        this.#hasMoved = true;
    }

    /** Scrolls to the reveal target, or sets `probeText` if its row must be measured first. */
    #finishReveal() {
        const { offset, isJump, maxY } = this.#revealTarget;
        const { geometry } = this;
        const { rowHeight } = geometry;
        const { window, top } = findPlacement(this.layout, offset);
        const { rowTop, probeText } = geometry.locateRow(window, offset);
        this.probeText = probeText;
        if (probeText) return;

        this.#revealTarget = null;
        const y = top + rowTop;
        const overflowAbove = this.scrollY.value - y;
        const overflowBelow = y + rowHeight - (this.scrollY.value + this.#height);
        if (maxY !== undefined && (overflowAbove > 0 || y > maxY)) return;
        const isFar = maxY === undefined && Math.max(overflowAbove, overflowBelow) > 3 * rowHeight;
        if (isJump || isFar) this.scrollY.scrollTo(y - this.#height * JUMP_FRACTION);
        else if (overflowAbove > 0) this.scrollY.scrollTo(y);
        else if (overflowBelow > 0) this.scrollY.scrollTo(this.scrollY.value + overflowBelow + rowHeight / 2);
        if (!geometry.wrapLines && !this.isFollowingCaret) this.#revealColumn(offset);
    }

    #revealColumn(offset) {
        const { width } = this.geometry;
        const x = this.geometry.getColumnLeft(this.#note.text, offset);
        const isVisible = x >= this.scrollX.value && x <= this.scrollX.value + width * (1 - JUMP_FRACTION);
        if (!isVisible) this.scrollX.scrollTo(Math.max(0, x - width * JUMP_FRACTION));
    }

    /** Each step needs exact positions, so it runs only once the view has measured the result of the step before. */
    #update() {
        if (this.#note.closed) return;
        this.#layOut();
        if (this.#isMeasured && this.#revealTarget) this.#finishReveal();
        if (this.#isMeasured) {
            this.scrollY.scrollTo(Math.max(0, Math.min(this.scrollY.value, this.#maxScrollY)));
            this.#chooseAnchor();
            this.#layOut();
        }
        if (this.#isMeasured) this.#savePosition();
        this.emit();
    }

    #chooseAnchor() {
        this.#anchor = chooseAnchor(this.layout, this.#note.text, this.scrollY.value, this.#span);
    }

    #layOut() {
        const { geometry } = this;
        const { windows } = this.fields;
        const { offset, y, formerRow } = this.#anchor;
        const anchorWindow = windows.getWindowAt(offset);
        const current = geometry.locateRow(anchorWindow, offset);
        const former = formerRow && geometry.locateRow(formerRow, formerRow.offset, formerRow.bottom - formerRow.top);
        const top = y + (former?.rowTop ?? 0) - current.rowTop;
        this.probeText = former?.probeText ?? current.probeText;
        this.layout = layOutWindows({ note: this.#note, windows, geometry }, anchorWindow, top, this.#span);
        this.#anchor.y += this.layout.shift;
        this.scrollY.scrollTo(this.scrollY.value + this.layout.shift);
    }

    #savePosition() {
        const note = this.#note;
        const { rowHeight, columnCount } = this.geometry;
        this.#topRow = captureRowAt(this.layout, note.text, this.scrollY.value);
        const position = {
            caret: note.selection.end,
            anchorOffset: this.#anchor.offset,
            anchorRows: Number(((this.scrollY.value - this.#anchor.y) / rowHeight).toFixed(2)),
            topOffset: this.#topRow.offset,
            columnCount,
        };
        if (this.#hasMoved) note.setViewState(position);
    }

    /** `anchorRows` is exact, but only for the same wrapping. Otherwise the estimated `topOffset` goes to the top. */
    #restorePosition() {
        const { text, viewState } = this.#note;
        const { anchorOffset = 0, anchorRows = 0, topOffset = 0, columnCount } = viewState;
        const isExact = columnCount === this.geometry.columnCount;
        const offset = clampOffset(text, isExact ? anchorOffset : topOffset);
        this.#anchor = { offset, y: offset * this.geometry.getDensity(this.#note) };
        this.scrollY.scrollTo(this.#anchor.y + (isExact ? anchorRows * this.geometry.rowHeight : 0));
    }
}
