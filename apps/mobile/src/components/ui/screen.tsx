import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '@/hooks/go-back';
import { IconButton } from './icon-button';
import { ScreenFrame } from './screen-frame';
import { Text } from './text';

interface ScreenProps extends PropsWithChildren {
  title?: string;
  /** A control at the far end of the header. */
  action?: ReactNode;
  footer?: ReactNode;
}

/** A screen with a back button. Its child is a ScrollBody or a List. */
export function Screen({ title, action, ...frame }: ScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScreenFrame
      {...frame}
      header={
        <View className="flex-row items-center gap-1 p-2">
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={goBack}
          />
          <View className="flex-1">
            {title ? (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            ) : null}
          </View>
          {action}
        </View>
      }
    />
  );
}

interface TabScreenProps extends ScreenProps {
  title: string;
  /** A quiet line above the title. */
  eyebrow?: string;
}

export function TabScreen({
  title,
  eyebrow,
  action,
  ...frame
}: TabScreenProps): ReactNode {
  return (
    <ScreenFrame
      {...frame}
      isAboveTabBar
      header={
        <View className="min-h-[72px] flex-row flex-wrap items-center justify-between gap-x-2 px-5 pb-3 pt-4">
          <View className="shrink">
            {eyebrow ? (
              <Text variant="small" tone="muted">
                {eyebrow}
              </Text>
            ) : null}
            <Text role="heading" variant="title">
              {title}
            </Text>
          </View>
          {action}
        </View>
      }
    />
  );
}
