import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Pill from 'lucide-react-native/icons/pill';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunCommand } from '@/hooks/commands/use-run-command';
import { goBack } from '@/hooks/go-back';
import { useFormats } from '@/i18n/use-language';
import type { Intent } from '@/lib/voice/intent';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';

const icons = {
  logWater: GlassWater,
  markSupplementsTaken: Pill,
  startWorkout: Dumbbell,
};

export function ConfirmCommandScreen({
  intent,
}: {
  intent: Exclude<Intent, { kind: 'daySummary' }>;
}): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormats();
  const runCommand = useRunCommand();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const question =
    intent.kind === 'logWater'
      ? t('voice.link.logWater', { ml: number(intent.ml) })
      : t(`voice.link.${intent.kind}`);

  function confirm(): void {
    setIsConfirmed(true);
    goBack();
    runCommand(intent, new Date());
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('voice.link.confirm')}
            isDisabled={isConfirmed}
            onPress={confirm}
          />
          <Button variant="quiet" label={t('common.cancel')} onPress={goBack} />
        </>
      }
    >
      <ScrollBody>
        <EmptyState
          icon={icons[intent.kind]}
          title={question}
          message={t('voice.link.message')}
        />
      </ScrollBody>
    </Screen>
  );
}
