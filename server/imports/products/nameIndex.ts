import { listSpellings } from '@/domain/text/search';

/** A map whose keys are equal when they have the same spelling. The first value of a name stays. */
export class NameIndex<Value> {
  private readonly valuesBySpelling = new Map<string, Value>();

  get(name: string): Value | undefined {
    return listSpellings(name)
      .map((spelling) => this.valuesBySpelling.get(spelling))
      .find(Boolean);
  }

  getOrInsert(name: string, defaultValue: Value): Value {
    const value = this.get(name);
    if (value) return value;
    for (const spelling of listSpellings(name)) this.valuesBySpelling.set(spelling, defaultValue);
    return defaultValue;
  }

  listValues(): Value[] {
    return [...new Set(this.valuesBySpelling.values())];
  }
}
