import { useFocusEffect } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/icon-button';
import { ListeningSheet } from './listening-sheet';

/** Floats over the bottom right corner of its screen. */
export function MicrophoneButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  // A link or a reminder can open another screen, which the sheet would cover.
  useFocusEffect(useCallback(() => () => setIsOpen(false), []));

  return (
    <View className="absolute bottom-4 right-5">
      <IconButton
        variant="primary"
        icon={Mic}
        label={t('voice.speak')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ListeningSheet onClose={() => setIsOpen(false)} />}
    </View>
  );
}

/** Ends the scrolling content, so that its last row can be moved clear of the button. */
export function MicrophoneClearance(): ReactNode {
  return <View className="h-12" />;
}
