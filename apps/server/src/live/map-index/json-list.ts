const COMMA = 0x2c;

/** The room that is taken, against what is needed, when the bytes must move. */
const GROWTH = 1.25;

/** JSON values in one block of bytes, each followed by a comma. Neighbours are sent in one copy. */
export class JsonList {
  private bytes = Buffer.alloc(0);
  /** Where each value starts, and then where the next would. */
  private readonly starts = [0];

  insert(place: number, json: Buffer): void {
    const start = this.startOf(place);
    this.starts.splice(place, 0, start);
    this.shiftFrom(place + 1, json.length + 1);
    this.bytes.set(json, start);
    this.bytes[start + json.length] = COMMA;
  }

  remove(place: number): void {
    this.shiftFrom(place + 1, this.startOf(place) - this.startOf(place + 1));
    this.starts.splice(place, 1);
  }

  /** From `first` to before `end`, with commas between. It holds until the list changes. */
  slice(first: number, end: number): Buffer {
    return this.bytes.subarray(this.startOf(first), this.startOf(end) - 1);
  }

  /** Adds the values at these rising places to `pieces`, with neighbours in one piece. */
  collect(places: number[], pieces: Buffer[]): void {
    for (let next = 0; next < places.length;) {
      const first = places[next] as number;
      let end = first;
      for (; next < places.length && places[next] === end; next++) end += 1;
      pieces.push(this.slice(first, end));
    }
  }

  private startOf(place: number): number {
    return this.starts[place] as number;
  }

  private shiftFrom(place: number, distance: number): void {
    const { starts } = this;
    const [start, end] = [this.startOf(place), this.startOf(starts.length - 1)];
    const needed = Math.max(end, end + distance);
    if (needed > this.bytes.length || needed * GROWTH ** 3 < this.bytes.length) {
      const moved = Buffer.allocUnsafeSlow(Math.ceil(needed * GROWTH));
      this.bytes.copy(moved, 0, 0, end);
      this.bytes = moved;
    }
    this.bytes.copyWithin(start + distance, start, end);
    for (let each = place; each < starts.length; each++)
      starts[each] = this.startOf(each) + distance;
  }
}
