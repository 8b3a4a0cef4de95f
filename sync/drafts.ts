import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createPatch } from '@/domain/records/patch';
import { Observable } from './observable';
import type { KeyValueStorage } from './ports';
import { readDocuments } from './storedDocuments';

/** Raise this with a change to the stored shape or to an existing form value, and migrate older drafts on load. */
export const DRAFT_FORMAT_VERSION = 1;
const KEY_PREFIX = 'drafts/';

const formValuesSchema = z.record(z.string(), z.unknown());

export const draftSchema = z.object({
  formatVersion: z.literal(DRAFT_FORMAT_VERSION),
  key: z.string(),
  /** The event that was selected while the user typed. */
  eventId: z.string().nullable(),
  /** The stand that was selected at the first input. */
  standId: z.string().optional(),
  /** The screen on which the user continues. */
  route: z.object({ name: z.string(), params: z.custom<object>().optional() }),
  /** Names the draft for the user. May be empty. */
  subject: z.string(),
  /** The user has not left the form, so it reopens after a restart or a new sign-in. */
  isOpen: z.boolean(),
  /** Set while the user edits a write that needs attention; saving replaces that write. */
  replacedWriteId: z.string().nullable(),
  /** Still equal to the form of the replaced write, so leaving it loses nothing. */
  isUnchangedCopy: z.boolean().optional(),
  /** The time of the first input. */
  createdAt: z.number().optional(),
  updatedAt: z.number(),
  /** One entry per step of a flow. `baseValues` is what the form started from, to find the edited fields. */
  forms: z.record(z.string(), z.object({ values: formValuesSchema, baseValues: formValuesSchema })),
});

export type Draft = z.infer<typeof draftSchema>;

function hasInput(draft: Draft): boolean {
  return Object.values(draft.forms).some(
    ({ baseValues, values }) => Object.keys(createPatch(baseValues, values)).length > 0,
  );
}

function hasUnsavedInput(draft: Draft): boolean {
  return hasInput(draft) && !draft.isUnchangedCopy;
}

function haveSameItems(left: readonly Draft[], right: readonly Draft[]): boolean {
  return left.length === right.length && left.every((draft, index) => draft === right[index]);
}

/** Unsaved form input. Memory changes at once, so a form can read its draft while rendering. */
export class DraftStore {
  /** Most recently updated first. */
  readonly all = new Observable<readonly Draft[]>([]);
  /** The drafts whose form the user has left. Unlike `all`, this does not change with each keystroke in an open form. */
  readonly closed = new Observable<readonly Draft[]>([]);
  private readonly storageLock = new Mutex();

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    const { documents: drafts } = await readDocuments(this.storage, KEY_PREFIX, draftSchema);
    this.setDrafts(drafts.sort((left, right) => right.updatedAt - left.updatedAt));
  }

  find(key: string): Draft | undefined {
    return this.all.get().find((draft) => draft.key === key);
  }

  save(draft: Omit<Draft, 'updatedAt'>): Promise<void> {
    // Copied, because the form library mutates its values in place.
    const copy = JSON.parse(JSON.stringify({ ...draft, updatedAt: Date.now() })) as Draft;
    this.setDrafts([copy, ...this.listOthers(draft.key)]);
    return this.persist(draft.key);
  }

  saveStep(
    fields: Pick<Draft, 'key' | 'eventId' | 'standId' | 'route' | 'subject'>,
    step: string,
    form: Draft['forms'][string],
  ): Promise<void> {
    const {
      forms,
      replacedWriteId = null,
      standId = fields.standId,
      createdAt = Date.now(),
    } = this.find(fields.key) ?? {};
    return this.save({
      ...fields,
      formatVersion: DRAFT_FORMAT_VERSION,
      isOpen: true,
      replacedWriteId,
      standId,
      createdAt,
      forms: { ...forms, [step]: form },
    });
  }

  /** Whether closing the open forms would leave a draft behind. */
  hasOpenInput(): boolean {
    return this.all.get().some((draft) => draft.isOpen && hasUnsavedInput(draft));
  }

  /** A stand that is chosen while a form is open applies to that form. */
  async moveOpenDrafts(eventId: string, standId: string): Promise<void> {
    const openDrafts = this.all.get().filter((draft) => draft.isOpen && draft.eventId === eventId);
    await Promise.all(openDrafts.map((draft) => this.save({ ...draft, standId })));
  }

  /** Records that the user left the form. A draft without any input is removed. */
  async close(key: string): Promise<void> {
    const draft = this.find(key);
    if (draft) await (hasUnsavedInput(draft) ? this.save({ ...draft, isOpen: false }) : this.remove(key));
  }

  remove(key: string): Promise<void> {
    this.setDrafts(this.listOthers(key));
    return this.persist(key);
  }

  private setDrafts(drafts: Draft[]): void {
    this.all.set(drafts);
    const closedDrafts = drafts.filter((draft) => !draft.isOpen);
    if (!haveSameItems(closedDrafts, this.closed.get())) this.closed.set(closedDrafts);
  }

  private listOthers(key: string): Draft[] {
    return this.all.get().filter((draft) => draft.key !== key);
  }

  private persist(key: string): Promise<void> {
    return this.storageLock.runExclusive(() => {
      const draft = this.find(key);
      return draft
        ? this.storage.write(KEY_PREFIX + key, JSON.stringify(draft))
        : this.storage.remove(KEY_PREFIX + key);
    });
  }
}
