import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Button, ErrorText } from '@/components/ui';
import { getErrorCode } from '@/data/api/errors';
import { getErrorMessage } from '@/locales/errorMessages';

interface ActionButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'icon'
> {
  runAction(): Promise<unknown>;
  /** Shown for a failure without an API error code, such as one from a native module. */
  fallbackError?: string;
}

/** A button that is busy while `runAction` runs, and shows the reason if it fails. */
export function ActionButton({ runAction, fallbackError, ...buttonProps }: ActionButtonProps) {
  const { mutate, isPending, error } = useMutation({ mutationFn: () => runAction() });
  const message =
    fallbackError && getErrorCode(error) === 'unknown' ? fallbackError : getErrorMessage(error);
  return (
    <View className="w-full gap-1">
      <Button {...buttonProps} isLoading={isPending} onPress={mutate} />
      {error !== null && <ErrorText message={message} />}
    </View>
  );
}
