import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { Txt } from '@/components/shared/Txt';
import { usePrompts } from '@/stores/promptStore';
import { Dialog } from './Dialog';

/** iOS shows one modal at a time, so close a screen's own dialog before calling `ask`. */
export function QuestionHost(): ReactElement | null {
  const question = usePrompts((prompts) => prompts.question);
  if (!question) return null;
  const { title, message, answers, dismiss = 'Cancel', settle } = question;
  return (
    <Dialog title={title} onClose={() => settle(null)}>
      {!!message && <Txt>{message}</Txt>}
      {answers.map(({ label, value, look }) => (
        <Button key={label} label={label} look={look} onPress={() => settle(value)} />
      ))}
      <Button label={dismiss} look={answers.length ? 'link' : 'primary'} onPress={() => settle(null)} />
    </Dialog>
  );
}
