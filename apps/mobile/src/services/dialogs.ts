interface Choice<Answer> {
  answer: Answer;
  label: string;
  isDestructive?: boolean;
}

export interface Question<Answer> {
  title: string;
  message: string;
  /** At most two, since Android shows three buttons and one of them dismisses. */
  choices: Choice<Answer>[];
  dismissLabel: string;
}

export interface Dialogs {
  /** Resolves to null when the dialog is dismissed. */
  ask<Answer>(question: Question<Answer>): Promise<Answer | null>;
}
