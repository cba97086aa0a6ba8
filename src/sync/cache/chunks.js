import { getEncodedKey } from './rowCodec.js';

/*
 * A chunk is `{ text }`, and is never modified. Its text is the length of its
 * body, then the body: each line preceded by a line break. A partition is an
 * array of chunks, in which the hash of a row's key selects its chunk.
 */

const MAX_MEAN_CHUNK_LENGTH = 48_000;
const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 8_388_593; // A prime that keeps each step within 31 bits.

export function createChunk(lines) {
  const bodyLength = lines.reduce((sum, line) => sum + line.length + 1, 0);
  return { text: [bodyLength].concat(lines).join('\n') };
}

/** Throws if `text` is missing, or is not as long as it says. */
export function parseChunk(text) {
  const [header] = text?.match(/^\d+/) ?? [];
  if (!header || text.length !== header.length + Number(header)) {
    throw new Error(`A chunk of length ${text?.length} has header ${header}`);
  }
  return { text };
}

export function listLines({ text }) {
  return text.split('\n').slice(1);
}

/** Returns up to `maxCount` lines that contain `term`. */
export function findLines({ text }, term, maxCount = Infinity) {
  const lines = [];
  let lineEnd = 0;
  while (lines.length < maxCount) {
    const termIndex = text.indexOf(term, lineEnd);
    if (termIndex === -1) {
      break;
    }
    const nextBreak = text.indexOf('\n', termIndex);
    lineEnd = nextBreak === -1 ? text.length : nextBreak;
    lines.push(text.slice(text.lastIndexOf('\n', termIndex) + 1, lineEnd));
  }
  return lines;
}

export function getChunkIndex(encodedKey, chunkCount) {
  if (chunkCount === 1) {
    return 0;
  }
  let hash = 0;
  for (let index = 0; index < encodedKey.length; index += 1) {
    hash =
      (hash * HASH_MULTIPLIER + encodedKey.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % chunkCount;
}

function distributeLines(lines, chunkCount) {
  const groups = Array.from({ length: chunkCount }, () => []);
  for (const line of lines) {
    groups[getChunkIndex(getEncodedKey(line), chunkCount)].push(line);
  }
  return groups;
}

/** Doubles the chunk count as often as the partition's size requires. */
function growPartition(chunks) {
  const totalLength = chunks.reduce((sum, { text }) => sum + text.length, 0);
  let chunkCount = chunks.length;
  while (totalLength / chunkCount > MAX_MEAN_CHUNK_LENGTH) {
    chunkCount *= 2;
  }
  return chunkCount === chunks.length
    ? chunks
    : distributeLines(chunks.flatMap(listLines), chunkCount).map(createChunk);
}

/**
 * Returns the partition after `edits`, a Map from encoded key to the new line,
 * or to null for a deletion. Untouched chunks keep their identity. A partition
 * without rows is an empty array.
 */
export function editPartition(partition, edits) {
  const chunks = partition.length > 0 ? partition : [createChunk([])];
  const keysByChunk = distributeLines(edits.keys(), chunks.length);
  const editedChunks = chunks.map((chunk, index) => {
    if (keysByChunk[index].length === 0) {
      return chunk;
    }
    const keptLines = listLines(chunk).filter(
      line => !edits.has(getEncodedKey(line)),
    );
    const newLines = keysByChunk[index]
      .map(key => edits.get(key))
      .filter(Boolean);
    return createChunk(keptLines.concat(newLines));
  });
  const hasRows = editedChunks.some(({ text }) => text.includes('\n'));
  return hasRows ? growPartition(editedChunks) : [];
}
