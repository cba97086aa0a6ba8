import { parseTypedQuantity } from '@brimful/rules';

/**
 * One line of an unfinished check.
 *
 * @typedef {object} Answer
 * @property {'typed'|'ticked'|'assumed'} kind "Tick the rest" gives `assumed`.
 * @property {string} [text] The quantity as typed.
 * @property {number} inBox The box quantity when the answer was given.
 */

/** Returns what the line's stepper shows: a tick shows the full quantity. */
export function getAnswerText(answer, { fullQty }) {
  if (!answer) {
    return '';
  }
  return answer.kind === 'typed' ? answer.text : String(fullQty);
}

/** Whether stock has moved since `answer` was given. */
export function isAnswerStale(answer, { inBox }) {
  return Boolean(answer) && answer.inBox !== inBox;
}

export function tickRemainingLines(answers, boxLines) {
  return Object.fromEntries(
    boxLines.map(({ id, inBox }) => [
      id,
      answers[id] ?? { kind: 'assumed', inBox },
    ]),
  );
}

/** Returns the `lines` of submitVanCheck. An unreadable quantity is null. */
export function toCheckLines(answers, boxLines) {
  return boxLines
    .filter(line => answers[line.id])
    .map(line => {
      const answer = answers[line.id];
      const text = getAnswerText(answer, line);
      return {
        itemId: line.id,
        present: parseTypedQuantity(text, line.item.unit).quantity,
        ticked: answer.kind === 'ticked',
        // Matching the box to a stale answer would undo the later movement.
        assumed: answer.kind === 'assumed' || isAnswerStale(answer, line),
      };
    });
}

function toAnswer({ present, fullQty, assumed, ticked, inBox }) {
  if (assumed) {
    return present >= fullQty ? { kind: 'assumed', inBox } : null;
  }
  return ticked
    ? { kind: 'ticked', inBox }
    : { kind: 'typed', text: String(present), inBox };
}

/** Returns the answers that a repeat check starts from. */
export function toAnswers(checkedLines) {
  return Object.fromEntries(
    checkedLines.map(line => [line.itemId, toAnswer(line)]),
  );
}
