import { randomUUID } from 'node:crypto';
import { Editor } from '../editor';
import type { Journal } from '../journal';
import { Replica } from '../replica';
import { viewOf } from '../view';
import { MemoryJournal } from './memory-journal';

export async function openEditor(journal: Journal = new MemoryJournal(), now = () => Date.now()) {
  const replica = await Replica.open(journal);
  const device = { now, newId: randomUUID };
  return {
    replica,
    device,
    editor: new Editor(replica, device),
    view: () => viewOf(replica.state),
  };
}
