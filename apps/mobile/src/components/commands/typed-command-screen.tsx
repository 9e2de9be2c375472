import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunCommand } from '@/hooks/commands/use-run-command';
import { useVoiceLanguage } from '@/hooks/commands/use-voice-language';
import { matchIntent, maxCommandLength } from '@/lib/voice/match-intent';
import { Field } from '../forms/field';
import { Button } from '../ui/button';
import { Input } from '../ui/input';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { CommandExamples } from './command-examples';

export function TypedCommandScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useVoiceLanguage();
  const runCommand = useRunCommand();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function edit(typed: string): void {
    setText(typed);
    setError(undefined);
  }

  function submit(): void {
    if (text.length > maxCommandLength)
      return setError(t('common.field.tooLong', { max: maxCommandLength }));

    const intent = matchIntent(text, language);
    if (!intent) setError(t('voice.missed'));
    else if (runCommand(intent, new Date())) edit('');
  }

  return (
    <Screen
      title={t('voice.typed.title')}
      footer={
        <Button
          label={t('voice.typed.run')}
          isDisabled={text === ''}
          onPress={submit}
        />
      }
    >
      <ScrollBody>
        <Field label={t('voice.typed.label')} error={error}>
          <Input
            autoFocus
            label={t('voice.typed.label')}
            value={text}
            onChangeText={edit}
            returnKeyType="go"
            onSubmitEditing={submit}
          />
        </Field>
        <CommandExamples />
      </ScrollBody>
    </Screen>
  );
}
