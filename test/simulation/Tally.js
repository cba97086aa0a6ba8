/** Occurrence counts by name. */
export class Tally extends Map {
  getCount(name) {
    return this.get(name) ?? 0;
  }

  addCount(name, count = 1) {
    this.set(name, this.getCount(name) + count);
  }

  addCounts(countsByName) {
    countsByName.forEach((count, name) => this.addCount(name, count));
  }
}
