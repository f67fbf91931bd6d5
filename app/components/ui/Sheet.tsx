import { Motion } from '@legendapp/motion';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TRANSITION_MS } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { IconButton } from './IconButton';
import { Text } from './Text';

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { maxHeight: '88%' },
});

/** A bottom sheet. It is open while mounted, so its content starts fresh each time. */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose(): void }>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <Motion.View
          style={styles.panel}
          initial={{ y: isMotionReduced ? 0 : 160 }}
          animate={{ y: 0 }}
          transition={{ type: 'timing', duration: TRANSITION_MS }}
        >
          <View
            onAccessibilityEscape={onClose}
            className="w-full max-w-column shrink self-center rounded-t-3xl border border-b-0 border-hairline bg-panel"
            style={{ paddingBottom: bottom }}
          >
            <View className="flex-row items-center py-2 pl-6 pr-3">
              <Text variant="heading" role="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-6 pb-6"
            >
              {children}
            </ScrollView>
          </View>
        </Motion.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
