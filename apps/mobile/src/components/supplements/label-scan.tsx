import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useLabelScan,
  type ScanListeners,
} from '@/hooks/supplements/use-label-scan';
import { useServices } from '@/hooks/use-services';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Note } from '../ui/note';
import { Working } from '../ui/working';

export function LabelScan(listeners: ScanListeners): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { status, start, cancel } = useLabelScan(listeners);

  if (status === 'connecting' || status === 'reading') {
    return (
      <Working message={t(`scan.label.${status}`)}>
        <Button
          variant="quiet"
          size="small"
          label={t('common.cancel')}
          onPress={cancel}
        />
      </Working>
    );
  }

  return (
    <>
      <Button
        variant="quiet"
        icon={ScanText}
        label={t('scan.label.action')}
        onPress={start}
      />
      {status === 'denied' && (
        <Banner
          message={t('scan.denied.message')}
          action={t('common.openSettings')}
          onPress={device.openSettings}
        />
      )}
      {status !== 'denied' && status !== 'idle' && (
        <Note message={t(`scan.label.${status}`)} />
      )}
    </>
  );
}
