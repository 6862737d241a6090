import { randomUUID } from 'node:crypto';

interface NamedRecord {
  id: string;
  name: string;
}

/** Ignores case, spacing and the curly apostrophe that phone keyboards type. */
export function toNameKey(name = ''): string {
  return name.toLowerCase().replaceAll(/\s+/g, ' ').replaceAll('’', "'");
}

/** Finds categories or price lists by name, and collects those that have to be created. */
export class NameIndex {
  readonly newRecords: NamedRecord[] = [];
  private readonly recordByKey = new Map<string, NamedRecord>();
  private readonly recordById = new Map<string, NamedRecord>();

  constructor(records: NamedRecord[]) {
    records.forEach(record => this.addRecord(record));
  }

  findByName(name: string): NamedRecord | undefined {
    return this.recordByKey.get(toNameKey(name));
  }

  findName(id: string | null): string | undefined {
    return id === null ? undefined : this.recordById.get(id)?.name;
  }

  findOrCreate(name: string): NamedRecord {
    const existing = this.findByName(name);
    if (existing) {
      return existing;
    }
    const record = { id: randomUUID(), name };
    this.addRecord(record);
    this.newRecords.push(record);
    return record;
  }

  private addRecord(record: NamedRecord): void {
    this.recordByKey.set(toNameKey(record.name), record);
    this.recordById.set(record.id, record);
  }
}
