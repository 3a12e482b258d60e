import { createStore } from './store';

export interface Toast {
  message: string;
  tone?: 'plain' | 'done' | 'problem';
  action?: { label: string; onPress(): void };
}

export interface Question {
  title: string;
  message: string;
  yes: string;
  no: string;
  destructive?: boolean;
}

export type Prompts = ReturnType<typeof createPrompts>;

/** What the app tells and asks, from a screen or from the background. */
export function createPrompts() {
  const toast = createStore<Toast | null>(null);
  const question = createStore<(Question & { answer(yes: boolean): void }) | null>(null);

  return {
    toast,
    question,
    showToast: (next: Toast) => toast.set(next),
    /** Asks in a sheet. Dismissing it is a no. */
    ask(next: Question): Promise<boolean> {
      question.get()?.answer(false);
      return new Promise((resolve) => {
        const answer = (yes: boolean) => {
          question.set(null);
          resolve(yes);
        };
        question.set({ ...next, answer });
      });
    },
  };
}
