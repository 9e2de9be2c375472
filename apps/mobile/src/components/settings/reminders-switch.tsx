import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { palettes } from '@/theme/palettes';
import { usePalette } from '@/theme/use-palette';
import { PermissionBanner } from '../reminders/permission-banner';
import { rowClasses, RowText } from '../ui/row';

export function RemindersSwitch(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { remindersOn } = useSettings();
  const update = useUpdateSettings();
  const permission = useNotificationPermission();

  function turn(isOn: boolean): void {
    if (update({ remindersOn: isOn }) && isOn) permission.request();
  }

  return (
    <View className="gap-3">
      <View className={rowClasses}>
        <RowText {...t('settings.reminders', { returnObjects: true })} />
        <Switch
          // Unlike View, Switch doesn't read aria-label.
          accessibilityLabel={t('settings.reminders.title')}
          value={remindersOn}
          onValueChange={turn}
          hitSlop={12}
          trackColor={{ true: palette.positive, false: palette.muted }}
          thumbColor={palettes.light.fill}
        />
      </View>
      {remindersOn && <PermissionBanner />}
    </View>
  );
}
