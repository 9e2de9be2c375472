import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/hooks/go-back';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';

/** True closes the editor. False keeps it open with what was typed. */
type Outcome = boolean | Promise<boolean>;

interface EditorScreenProps<
  Typed extends FieldValues,
  Clean,
> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Typed, unknown, Clean>;
  onSave(values: Clean): Outcome;
  onDelete?: (() => Outcome) | undefined;
}

/** A form with Save and Delete, which asks before it lets unsaved changes go. */
export function EditorScreen<Typed extends FieldValues, Clean>({
  title,
  form,
  onSave,
  onDelete,
  children,
}: EditorScreenProps<Typed, Clean>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isDone, setIsDone] = useState(false);

  useLeaveGuard(
    isDirty && !isDone,
    t('common.discard', { returnObjects: true }),
  );

  // In an effect, so that the guard is lifted first.
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  const save = form.handleSubmit(async (values) =>
    setIsDone(await onSave(values)),
  );

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isSubmitting || isDone}
          onPress={save}
        />
      }
    >
      <ScrollBody>
        {children}
        {onDelete && (
          <Button
            variant="destructive"
            label={t('common.delete')}
            className="mt-4"
            isDisabled={isDone}
            onPress={async () => setIsDone(await onDelete())}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
