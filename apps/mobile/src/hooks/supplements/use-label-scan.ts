import type { Nutrient } from '@lovage/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo, PhotoSource } from '@/services/photos';
import { useCancelable } from '../use-cancelable';
import { useServices } from '../use-services';

export type ScanStatus =
  'idle' | 'connecting' | 'reading' | 'denied' | 'found' | Failure;
type Failure = 'offline' | 'empty' | 'unreadable';

export interface ScanListeners {
  onScanned(nutrients: Nutrient[], photo: Photo): void;
  onFailed(): void;
}

export function useLabelScan({ onScanned, onFailed }: ScanListeners): {
  status: ScanStatus;
  start(): void;
  cancel(): void;
} {
  const { t } = useTranslation();
  const { dialogs, labelScanner, photos } = useServices();
  const request = useCancelable();
  const [status, setStatus] = useState<ScanStatus>('idle');

  function fail(failure: Failure): void {
    setStatus(failure);
    onFailed();
  }

  async function pickPhoto(): Promise<
    Photo | 'canceled' | 'denied' | 'unreadable'
  > {
    const source = await dialogs.ask<PhotoSource>({
      title: t('scan.label.action'),
      message: t('scan.label.privacy'),
      choices: [
        { answer: 'gallery', label: t('scan.label.gallery') },
        { answer: 'camera', label: t('scan.label.camera') },
      ],
      dismissLabel: t('common.cancel'),
    });
    return source ? photos.pick(source).catch(() => 'unreadable') : 'canceled';
  }

  async function scan(signal: AbortSignal): Promise<void> {
    setStatus('connecting');
    await labelScanner.connect(signal);
    setStatus('idle');

    const photo = await pickPhoto();
    if (photo === 'canceled') return;
    if (photo === 'denied') return setStatus('denied');
    if (photo === 'unreadable') return fail('unreadable');

    setStatus('reading');
    const nutrients = await labelScanner.scan(photo.jpeg, signal);
    if (nutrients.length === 0) return fail('empty');

    setStatus('found');
    onScanned(nutrients, photo);
  }

  return {
    status,
    start() {
      const signal = request.begin();
      scan(signal).catch(() =>
        signal.aborted ? setStatus('idle') : fail('offline'),
      );
    },
    cancel: request.cancel,
  };
}
