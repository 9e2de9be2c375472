import { useState } from 'react';
import { useServices } from '../use-services';

type DownloadStatus = 'requested' | 'failed' | null;

export function useModelDownload(locale: string): {
  status: DownloadStatus;
  download(): void;
} {
  const { speechToText } = useServices();
  const [status, setStatus] = useState<DownloadStatus>(null);

  return {
    status,
    download() {
      setStatus('requested');
      speechToText.downloadModel(locale).catch(() => setStatus('failed'));
    },
  };
}
