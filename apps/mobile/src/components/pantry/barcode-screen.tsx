import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBarcodeScan } from '@/hooks/pantry/use-barcode-scan';
import { useCameraPermission } from '@/hooks/pantry/use-camera-permission';
import { useServices } from '@/hooks/use-services';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Text } from '../ui/text';
import { Working } from '../ui/working';

export function BarcodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const isAllowed = useCameraPermission();

  return (
    <Screen
      title={t('scan.barcode.action')}
      footer={
        <Button
          variant="quiet"
          label={t('scan.barcode.byHand')}
          onPress={() => router.replace('/pantry/new')}
        />
      }
    >
      <ScrollBody>
        {isAllowed === true && <Scanner />}
        {isAllowed === false && (
          <EmptyState
            icon={CameraOff}
            title={t('scan.denied.title')}
            message={t('scan.denied.message')}
          >
            <Button
              size="small"
              label={t('common.openSettings')}
              onPress={device.openSettings}
            />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}

function Scanner(): ReactNode {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().barcodeCamera;
  const { status, lookUp, retry } = useBarcodeScan();

  if (status === 'notFound' || status === 'offline') {
    return (
      <EmptyState
        icon={ScanBarcode}
        title={t(`scan.barcode.${status}.title`)}
        message={t(`scan.barcode.${status}.message`)}
      >
        <Button size="small" label={t('common.tryAgain')} onPress={retry} />
      </EmptyState>
    );
  }

  return (
    <>
      <View className="aspect-square overflow-hidden rounded-panel bg-fill">
        <Viewfinder onCode={lookUp} />
      </View>
      {status === 'aiming' ? (
        <Text>{t('scan.barcode.aim')}</Text>
      ) : (
        <Working message={t('scan.barcode.lookingUp')} />
      )}
    </>
  );
}
