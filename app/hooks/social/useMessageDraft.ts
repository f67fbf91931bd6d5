import { messageBodySchema } from '@aydede/core/social';
import { useState } from 'react';
import { createId } from '@/data/ids';
import { refreshRemoteQueries } from '@/data/social/remoteQueries';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { getErrorMessage, getValidationMessage } from '@/locales/errorMessages';
import { useAccount } from '@/stores/session';

/** The props of a `MessageComposer` that posts to `path`. A failed message stays in the input. */
export function useMessageDraft(path: string, extraFields: object = {}) {
  const { api } = useAccount();
  const [value, setValue] = useState('');
  const [requestId, setRequestId] = useState(createId);
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<string>();
  useDiscardGuard(value.trim() !== '');

  async function sendDraft() {
    const issue = messageBodySchema.safeParse(value, { reportInput: true }).error?.issues[0];
    setError(issue && getValidationMessage(issue));
    if (issue) return;
    setIsSending(true);
    try {
      await api.post(path, { ...extraFields, body: value, requestId });
      // Keeps whatever was typed during the request.
      setValue((current) => current.replace(value, ''));
      setRequestId(createId());
      await refreshRemoteQueries();
    } catch (sendError) {
      setError(getErrorMessage(sendError));
    } finally {
      setIsSending(false);
    }
  }

  return { value, onChange: setValue, onSend: sendDraft, isSending, error };
}
