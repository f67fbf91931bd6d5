import { ActivityIndicator, Pressable, TextInput, View } from 'react-native';
import { ErrorText, Icon } from '@/components/ui';
import { COLORS } from '@/constants/theme';

interface MessageComposerProps {
  /** The input's accessibility label and placeholder. */
  label: string;
  sendLabel: string;
  value: string;
  onChange(value: string): void;
  /** Not called while `value` is blank or `isSending` is true. */
  onSend(): void;
  isSending?: boolean;
  error?: string | null;
}

/** A controlled input with a send button, for the bottom of a non-scrollable `Screen`. */
export function MessageComposer({
  label,
  sendLabel,
  value,
  onChange,
  onSend,
  isSending = false,
  error,
}: MessageComposerProps) {
  const isBlank = value.trim() === '';
  return (
    <View className="pb-2">
      <ErrorText message={error} />
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          placeholderTextColor={COLORS.muted}
          selectionColor={COLORS.sleep}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          className="max-h-32 min-h-12 min-w-0 flex-1 rounded-card border border-outline bg-panel px-3.5 py-3 font-regular text-[16px] text-white"
        />
        <Pressable
          role="button"
          aria-label={sendLabel}
          aria-busy={isSending}
          disabled={isBlank || isSending}
          onPress={() => onSend()}
          className={`h-12 w-12 items-center justify-center rounded-full bg-white active:opacity-70 ${isBlank ? 'opacity-50' : ''}`}
        >
          {isSending ? (
            <ActivityIndicator aria-hidden color={COLORS.purple} />
          ) : (
            <Icon name="arrow-up" size={24} color={COLORS.purple} />
          )}
        </Pressable>
      </View>
    </View>
  );
}
