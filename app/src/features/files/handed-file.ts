import { atom } from 'jotai';
import type { ChosenFile } from '../../platform/file-types';

/** A file picked on the Export screen, for the Import screen to open. */
export const handedFileAtom = atom<ChosenFile | null>(null);
