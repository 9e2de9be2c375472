import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SupplementValues } from '@/lib/routines/supplement';
import type { TypedSupplement } from '@/lib/routines/supplement-form';
import type { Photo } from '@/services/photos';
import { showToast } from '@/store/toast';
import { useServices } from '../use-services';

interface LabelPhoto {
  uri: string | null;
  replace(photo: Photo): void;
  remove(): void;
  /** Saves the supplement with the name of its photo. A scanned photo is kept only if that succeeds. */
  saveWith(save: (photoUri: string | null) => boolean): boolean;
}

export function useLabelPhoto(
  form: UseFormReturn<TypedSupplement, unknown, SupplementValues>,
): LabelPhoto {
  const { t } = useTranslation();
  const { photos } = useServices();
  const keptName = useWatch({ control: form.control, name: 'photoUri' });
  const [scanned, setScanned] = useState<Photo | null>(null);

  return {
    uri: scanned?.uri ?? (keptName && photos.uriOf(keptName)),
    replace: setScanned,
    remove() {
      setScanned(null);
      form.setValue('photoUri', null, { shouldDirty: true });
    },
    saveWith(save) {
      if (!scanned) return save(keptName);

      try {
        const name = photos.keep(scanned);
        if (save(name)) return true;
        photos.remove(name);
      } catch {
        showToast(t('common.saveFailed'));
      }
      return false;
    },
  };
}
