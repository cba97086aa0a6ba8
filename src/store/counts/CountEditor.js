import { parseTypedQuantity } from '@brimful/rules';
import { createStore } from 'zustand/vanilla';
import { createMutex } from '../../utils/concurrency.js';
import { findOwnCount, findShownCount } from '../selectors/counts.js';
import {
  createEdit,
  getDraftKey,
  getReplacedId,
  isAwaitingChoice,
  isUnsavedEdit,
  listCountDrafts,
} from './countEdits.js';

/**
 * Turns input on one take's sheet into saveCount changes. Its state outlives the
 * rows and the screen, and each unsaved edit is also stored as a draft.
 */
export class CountEditor {
  // Each save has to name the count that the one before it created.
  runExclusive = createMutex();
  focusedItemId = null;

  constructor(engine, stockTakeId) {
    this.engine = engine;
    this.stockTakeId = stockTakeId;
    const entries = listCountDrafts(engine)
      .filter(draft => draft.stockTakeId === stockTakeId)
      .map(({ itemId, edit }) => [itemId, edit]);
    /** `edits` maps an item's id to its CountEdit. */
    this.store = createStore(() => ({ edits: Object.fromEntries(entries) }));
  }

  getEdit(itemId) {
    return this.store.getState().edits[itemId];
  }

  getLine(itemId) {
    const { engine, stockTakeId } = this;
    return engine.rows.get('countLines', { stockTakeId, itemId });
  }

  /** What the quantity field shows, which may be a colleague's figure. */
  getShownEdit(itemId) {
    const { userId } = this.engine;
    return (
      this.getEdit(itemId) ??
      createEdit(findShownCount(this.getLine(itemId), userId), userId)
    );
  }

  /** Returns the user's own `{ quantity, countedAt }`, saved or not; both may be null. */
  getOwnFigure(itemId) {
    const edit = this.getEdit(itemId);
    const parsed = isUnsavedEdit(edit) && this.parseText(itemId, edit.text);
    if (parsed && !parsed.error) {
      return { quantity: parsed.quantity, countedAt: edit.countedAt };
    }
    const count = findOwnCount(this.getLine(itemId), this.engine.userId);
    return {
      quantity: count?.counted ?? null,
      countedAt: count?.countedAt ?? null,
    };
  }

  parseText(itemId, text) {
    return parseTypedQuantity(text, this.engine.rows.get('items', itemId).unit);
  }

  setEdit(itemId, edit) {
    const edits = { ...this.store.getState().edits, [itemId]: edit };
    if (!edit) {
      delete edits[itemId];
    }
    this.store.setState({ edits });

    const { drafts } = this.engine;
    const draftKey = getDraftKey(this.stockTakeId, itemId);
    const draft = isUnsavedEdit(edit) ? edit : null;
    if (draft !== drafts.getValue(draftKey)) {
      drafts.setValue(draftKey, draft);
    }
  }

  enterText(itemId, text, fields) {
    const { replaces, colleagueCount } = this.getShownEdit(itemId);
    const countedAt = this.engine.getNow();
    this.setEdit(itemId, {
      text,
      replaces,
      colleagueCount,
      countedAt,
      ...fields,
    });
  }

  focusLine(itemId) {
    this.focusedItemId = itemId;
    this.setEdit(itemId, this.getShownEdit(itemId));
  }

  typeText(itemId, text) {
    this.enterText(itemId, text, { isTyped: true });
  }

  /** Saves the line, unless it is waiting for Replace or Add. */
  async blurLine(itemId) {
    if (this.focusedItemId === itemId) {
      this.focusedItemId = null;
    }
    const edit = this.getEdit(itemId);
    if (edit && !isUnsavedEdit(edit)) {
      this.setEdit(itemId, null);
    } else if (edit && !edit.colleagueCount) {
      await this.saveLine(itemId);
    }
  }

  async saveFocusedLine() {
    const itemId = this.focusedItemId;
    if (itemId && !isAwaitingChoice(this.getEdit(itemId))) {
      await this.saveLine(itemId);
    }
  }

  /** Replaces the figure on show. Unlike typing, this cannot mean "add to it". */
  async adjustQuantity(itemId, quantity) {
    const edit = this.getShownEdit(itemId);
    const colleagueCount = isUnsavedEdit(edit) ? edit.colleagueCount : null;
    this.enterText(itemId, String(quantity), { colleagueCount });
    if (!colleagueCount) {
      await this.saveLine(itemId);
    }
  }

  /** Saves `quantity` (null clears) over the colleague's count that the user saw. */
  replaceColleagueCount(itemId, quantity) {
    this.setEdit(itemId, {
      ...this.getEdit(itemId),
      text: String(quantity ?? ''),
      colleagueCount: null,
    });
    return this.saveLine(itemId);
  }

  /** Saves the user's own figure (null clears), and keeps any colleague's beside it. */
  setOwnFigure(itemId, { quantity, countedAt }) {
    const { getNow, userId } = this.engine;
    this.enterText(itemId, String(quantity ?? ''), {
      replaces: findOwnCount(this.getLine(itemId), userId)?.id ?? null,
      colleagueCount: null,
      countedAt: countedAt ?? getNow(),
    });
    return this.saveLine(itemId);
  }

  discardEdit(itemId) {
    this.setEdit(itemId, null);
  }

  listFailedItemIds() {
    const { edits } = this.store.getState();
    return Object.keys(edits).filter(itemId => edits[itemId].error);
  }

  /** Saves every unsaved edit. Resolves to `{ item, error }` for each failure. */
  async saveAllLines() {
    if (!this.engine.hasRows()) {
      return [];
    }
    const itemIds = Object.keys(this.store.getState().edits);
    await Promise.all(itemIds.map(itemId => this.saveLine(itemId)));
    return this.listFailedItemIds().map(itemId => ({
      item: this.engine.rows.get('items', itemId),
      error: this.getEdit(itemId).error,
    }));
  }

  saveLine(itemId) {
    return this.runExclusive(async () => {
      const { engine, stockTakeId } = this;
      const edit = this.getEdit(itemId);
      if (!isUnsavedEdit(edit) || !engine.hasRows()) {
        return;
      }
      const changesNothing = edit.text.trim() === '' && !getReplacedId(edit);
      if (changesNothing || !engine.rows.get('stockTakes', stockTakeId)) {
        this.discardEdit(itemId);
        return;
      }
      this.applyOutcome(itemId, edit, await this.saveEdit(itemId, edit));
    });
  }

  /** Resolves to `{ error }`, or to `{ countId }`, which is null for a cleared count. */
  async saveEdit(itemId, edit) {
    const { engine, stockTakeId } = this;
    const { quantity, error } = this.parseText(itemId, edit.text);
    if (error) {
      return { error };
    }
    const args = {
      id: engine.createId(),
      stockTakeId,
      itemId,
      counted: quantity,
      countedAt: edit.countedAt,
      replaces: getReplacedId(edit),
    };
    const { problem } = await engine.saveChanges(
      [{ command: 'saveCount', args }],
      { clearDraft: getDraftKey(stockTakeId, itemId) },
    );
    return problem
      ? { error: problem.detail }
      : { countId: quantity === null ? null : args.id };
  }

  /** The user may have changed the line again while `savedEdit` was being stored. */
  applyOutcome(itemId, savedEdit, { countId, error }) {
    const edit = this.getEdit(itemId);
    const savedFields = { replaces: countId, colleagueCount: null };
    if (edit !== savedEdit) {
      if (edit && !error) {
        this.setEdit(itemId, { ...edit, ...savedFields });
      }
    } else if (error) {
      this.setEdit(itemId, { ...edit, error });
    } else if (this.focusedItemId === itemId) {
      this.setEdit(itemId, {
        text: edit.text,
        countedAt: null,
        ...savedFields,
      });
    } else {
      this.setEdit(itemId, null);
    }
  }
}
