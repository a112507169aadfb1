export { MemoryJournal } from './memory-journal';
export { purchase, purchases } from './purchase';
export { openEditor } from './open-editor';
