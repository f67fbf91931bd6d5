import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

const QUESTIONS_KEY = 'report/questions';

/** Keeps the questions on this device, so they can be collected in the days before a visit. */
export function useQuestionDraft(babyId: string) {
  const { documents } = useAccount();
  const query = useQuery({
    queryKey: [QUESTIONS_KEY, babyId],
    queryFn: async () => (await documents.getDocument<string>(babyId, QUESTIONS_KEY)) ?? '',
    staleTime: Infinity,
    gcTime: 0,
  });
  function saveDraft(questions: string): void {
    documents.setDocument(babyId, QUESTIONS_KEY, questions).catch(showErrorToast);
  }
  return { query, saveDraft };
}
