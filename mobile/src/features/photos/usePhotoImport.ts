import { useEffect, useRef, useState } from 'react';

import type { IsoDate } from '@/core/dates';
import { useAppContext } from '@/features/runtime/useAppContext';
import type { PhotoSource } from '@/services/photoPicker';

import { importPhotoFile, releasePhotoFiles } from './photoOperations';

export interface ImportedFile {
  fileName: string;
  takenOn: IsoDate | null;
}

/** Imports pictures for a form. Those that no saved photo references are deleted on unmount. */
export function usePhotoImport(onImport: (file: ImportedFile) => void) {
  const context = useAppContext();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [problem, setProblem] = useState<'denied' | 'failed' | null>(null);
  const fileNamesRef = useRef<string[]>([]);

  useEffect(() => {
    const fileNames = fileNamesRef.current;
    return () => void releasePhotoFiles(context, fileNames);
  }, [context]);

  async function importPhoto(source: PhotoSource): Promise<void> {
    const fileName = `${context.idGenerator.createId()}.jpg`;
    context.photoStore.reservedFileNames.add(fileName);
    fileNamesRef.current.push(fileName);
    setActiveSource(source);
    setProblem(null);
    try {
      const result = await importPhotoFile(context, source, fileName);
      if (result.status === 'picked') onImport({ fileName, takenOn: result.takenOn });
      if (result.status === 'denied') setProblem('denied');
    } catch {
      setProblem('failed');
    }
    setActiveSource(null);
  }

  return { activeSource, problem, importPhoto: (source: PhotoSource) => void importPhoto(source) };
}
