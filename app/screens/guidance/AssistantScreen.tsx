import { useMutation } from '@tanstack/react-query';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { QuotaCaption } from '@/components/account/QuotaCaption';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { AssistantConversation } from '@/components/guidance/AssistantConversation';
import { ClearHistoryButton } from '@/components/guidance/ClearHistoryButton';
import { UrgentCareBanner } from '@/components/safety/UrgentCareBanner';
import { Screen } from '@/components/ui';
import { useQuestionForm } from '@/hooks/guidance/useQuestionForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { submitForm } from '@/hooks/useSchemaForm';
import { showErrorToast } from '@/stores/toast';

export function AssistantScreen() {
  const { t } = useTranslation('guidance');
  const { form, text, ageDays, askQuestion } = useQuestionForm('assistant');
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const suggestion = useMutation({ mutationFn: askQuestion, onError: showErrorToast });
  const isSending = isSubmitting || suggestion.isPending;
  useDiscardGuard(text.trim() !== '');

  async function sendDraft(draft: { text: string }): Promise<void> {
    if (!(await askQuestion(draft.text))) return;
    // Keeps whatever was typed during the request.
    form.setValue('text', form.getValues('text').replace(draft.text, '').trimStart());
  }

  function sendSuggestion(suggestedText: string): void {
    if (!isSending) suggestion.mutate(suggestedText);
  }

  function changeDraft(draftText: string): void {
    form.setValue('text', draftText);
    form.clearErrors();
  }

  return (
    <Screen
      title={t('assistant.title')}
      headerAction={<ClearHistoryButton kind="assistant" />}
      isScrollable={false}
    >
      <AssistantConversation onSuggestion={sendSuggestion} />
      <View className="shrink gap-1">
        <ScrollView className="grow-0" keyboardShouldPersistTaps="handled">
          <UrgentCareBanner ageDays={ageDays} text={text} />
        </ScrollView>
        <QuotaCaption quota="assistant" />
        <MessageComposer
          label={t('assistant.label')}
          sendLabel={t('assistant.send')}
          value={text}
          onChange={changeDraft}
          onSend={() => submitForm(form, sendDraft)}
          isSending={isSending}
          error={errors.text?.message ?? errors.root?.message}
        />
      </View>
    </Screen>
  );
}
