import { useCallback, useEffect, useState } from 'react';
import { openStorage, type Storage } from '@/db/storage';
import { useServices } from './use-services';

type Opening = Storage | 'opening' | 'failed';

export function useOpenedStorage(): { storage: Opening; retry(): void } {
  const { openDatabase } = useServices();
  const [storage, setStorage] = useState<Opening>('opening');

  const open = useCallback(() => {
    openDatabase()
      .then(openStorage)
      .then(setStorage, () => setStorage('failed'));
  }, [openDatabase]);
  useEffect(open, [open]);

  return { storage, retry: open };
}
