import { create } from 'zustand';
import { describeError } from '@/utils/errors';

export interface Answer<Value> {
  label: string;
  value: Value;
  look?: 'primary' | 'secondary' | 'danger';
}

export interface Question<Value> {
  title: string;
  message?: string;
  answers: Answer<Value>[];
  /** The label of the way out, which resolves to null. */
  dismiss?: string;
}

export interface Notice {
  message: string;
  action?: { label: string; run: () => void };
}

interface Prompts {
  question: (Question<unknown> & { settle: (value: unknown) => void }) | null;
  notice: Notice | null;
}

export const usePrompts = create<Prompts>(() => ({ question: null, notice: null }));

/** Shows the app's own dialog, since Alert does nothing on the web. */
export function ask<Value>(question: Question<Value>): Promise<Value | null> {
  usePrompts.getState().question?.settle(null);
  return new Promise((resolve) => {
    const settle = (value: unknown): void => {
      usePrompts.setState({ question: null });
      resolve(value as Value | null);
    };
    usePrompts.setState({ question: { ...question, settle } });
  });
}

export const confirmDanger = async (title: string, message: string, label: string): Promise<boolean> =>
  (await ask({ title, message, answers: [{ label, value: true, look: 'danger' }] })) ?? false;

export const showError = (title: string, error: unknown): void =>
  void ask({ title, message: describeError(error), answers: [], dismiss: 'OK' });

/** A short message at the foot of the screen, perhaps with Undo. */
export const notify = (notice: Notice | null): void => usePrompts.setState({ notice });
