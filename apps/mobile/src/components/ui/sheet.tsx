import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '@/theme/theme-scope';
import { IconButton } from './icon-button';
import { Text } from './text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A panel over the bottom of the screen, shown for as long as it is rendered. It holds no text fields. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <View className="flex-1 bg-scrim">
          <Pressable
            accessible={false}
            tabIndex={-1}
            className="flex-1"
            onPress={onClose}
          />
          <View
            className="max-h-[85%] rounded-t-panel bg-canvas"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center py-2 pl-5 pr-2">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-5 pb-4"
            >
              {children}
            </ScrollView>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
