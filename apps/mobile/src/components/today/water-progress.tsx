import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useWaterTotal } from '@/hooks/logs/use-entries';
import { useRunCommand } from '@/hooks/commands/use-run-command';
import { useSettings } from '@/hooks/use-settings';
import { useFormats } from '@/i18n/use-language';
import { logRoutes } from '@/lib/logs/routes';
import { glassMl, toFluidOunces } from '@/lib/logs/water';
import type { Day } from '@/lib/time/days';
import { Button } from '../ui/button';
import { ProgressRail } from '../ui/progress-rail';
import { Text } from '../ui/text';

export function WaterProgress({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { waterGoal_ml: goalMl, units } = useSettings();
  const totalMl = useWaterTotal(today);
  const runCommand = useRunCommand();

  const inMl = { total: number(totalMl, 0), goal: number(goalMl) };
  const spoken = t('today.waterSpoken', inMl);
  const ounces =
    units === 'imperial' &&
    t('today.waterOunces', {
      total: number(toFluidOunces(totalMl), 0),
      goal: number(toFluidOunces(goalMl), 0),
    });

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Pressable
          role="link"
          aria-label={ounces ? `${spoken}, ${ounces}` : spoken}
          onPress={() => router.navigate(logRoutes.water)}
          className="min-h-11 flex-1 justify-center active:opacity-60"
        >
          <View className="flex-row flex-wrap items-baseline gap-x-1">
            <Text variant="heading">{inMl.total}</Text>
            <Text variant="small" tone="muted">
              {t('today.waterGoal', inMl)}
            </Text>
          </View>
          {ounces ? (
            <Text variant="small" tone="muted">
              {ounces}
            </Text>
          ) : null}
        </Pressable>
        <Button
          variant="water"
          size="small"
          icon={Plus}
          label={t('logs.water.metric', { ml: glassMl })}
          spokenLabel={t('today.addWater', { ml: glassMl })}
          onPress={() =>
            runCommand({ kind: 'logWater', ml: glassMl }, new Date())
          }
        />
      </View>
      <ProgressRail color="water" share={totalMl / goalMl} />
    </View>
  );
}
