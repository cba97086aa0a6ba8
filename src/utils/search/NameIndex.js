import { isSize, parseTokens, toTerm } from './tokens.js';

/** Returns the values of the sizes in order, as in "<22><15>". */
export function toSizeSequence(tokens) {
  return tokens
    .filter(isSize)
    .map(({ value }) => `<${value}>`)
    .join('');
}

function appendToGroup(groups, key, value) {
  if (groups.has(key)) {
    groups.get(key).push(value);
  } else {
    groups.set(key, [value]);
  }
}

/**
 * An inverted index of names, each identified by its position. A segment is the
 * text between spaces. Names share most of their segments, so each distinct
 * segment is parsed only once.
 */
export class NameIndex {
  segmentsByText = new Map();
  segmentsByTerm = new Map();
  termsByInitial = new Map();

  // Ranking data, by position.
  tokenCounts = [];
  lastWords = [];
  sizeSequences = [];

  appendName(name) {
    const position = this.tokenCounts.length;
    const texts = name.split(' ');
    let tokenCount = 0;
    let lastWord;
    let sizeSequence = '';

    for (let index = 0; index < texts.length; index++) {
      let text = texts[index];
      let segment = this.segmentsByText.get(text) ?? this.addSegment(text);
      // A number is parsed with what follows it: "1 1/4", "22 mm".
      while (segment.endsWithNumber && index + 1 < texts.length) {
        index++;
        text = `${text} ${texts[index]}`;
        segment = this.segmentsByText.get(text) ?? this.addSegment(text);
      }
      segment.positions.push(position);
      tokenCount += segment.tokenCount;
      lastWord = segment.lastWord ?? lastWord;
      if (segment.sizeSequence) {
        sizeSequence += segment.sizeSequence;
      }
    }
    this.tokenCounts.push(tokenCount);
    this.lastWords.push(lastWord);
    this.sizeSequences.push(sizeSequence);
  }

  addSegment(text) {
    const tokens = parseTokens(text);
    const segment = {
      positions: [],
      tokenCount: tokens.length,
      lastWord: tokens
        .filter(token => token.word)
        .map(toTerm)
        .pop(),
      sizeSequence: toSizeSequence(tokens),
      endsWithNumber: /[\d¼-¾⅛-⅞] *$/.test(text),
    };
    this.segmentsByText.set(text, segment);
    for (const term of tokens.map(toTerm)) {
      if (!this.hasTerm(term)) {
        appendToGroup(this.termsByInitial, term[0], term);
      }
      appendToGroup(this.segmentsByTerm, term, segment);
    }
    return segment;
  }

  get nameCount() {
    return this.tokenCounts.length;
  }

  hasTerm(term) {
    return this.segmentsByTerm.has(term);
  }

  listTermsWithPrefix(prefix) {
    return (this.termsByInitial.get(prefix[0]) ?? []).filter(term =>
      term.startsWith(prefix),
    );
  }

  /** Returns lists that together hold every name that has any of `terms`. */
  getPositionLists(terms) {
    return terms
      .flatMap(term => this.segmentsByTerm.get(term) ?? [])
      .map(segment => segment.positions);
  }
}
