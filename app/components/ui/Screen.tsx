import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatUpperCase } from '@/locales/format';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Keeps the error below a focused field clear of the keyboard. */
const KEYBOARD_CLEARANCE = 88;

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });

interface HeaderProps {
  title?: string;
  /** An `IconButton` at the end of the header. */
  headerAction?: ReactNode;
}

function Header({
  title = '',
  headerAction,
  hasBackButton,
}: HeaderProps & { hasBackButton: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 w-full max-w-column flex-row items-center self-center px-1">
      <View className="w-11">
        {hasBackButton && (
          <IconButton icon="chevron-back" label={t('back')} onPress={navigation.goBack} />
        )}
      </View>
      <View className="flex-1">
        {title !== '' && (
          <Text
            variant="screenTitle"
            role="heading"
            aria-label={title}
            numberOfLines={2}
            className="text-center"
          >
            {formatUpperCase(title)}
          </Text>
        )}
      </View>
      <View className="w-11">{headerAction}</View>
    </View>
  );
}

interface ScreenProps extends HeaderProps {
  /** Set to false when the content is its own list; it then shrinks above the keyboard. */
  isScrollable?: boolean;
}

/** The frame of every screen: safe areas, header, centered column and keyboard handling. */
export function Screen({
  title,
  headerAction,
  isScrollable = true,
  children,
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const hasBackButton = useRoute().name !== 'Main' && !isTab;
  const hasHeader = title !== undefined || hasBackButton;
  const bottomInset = isTab ? 0 : insets.bottom;
  const columnClasses = `w-full max-w-column gap-3 self-center px-4 ${hasHeader ? '' : 'pt-4'}`;
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      {hasHeader && (
        <Header title={title} headerAction={headerAction} hasBackButton={hasBackButton} />
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          <View className={`${columnClasses} grow`} style={{ paddingBottom: bottomInset + 24 }}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <View className={`${columnClasses} flex-1`} style={{ paddingBottom: bottomInset }}>
            {children}
          </View>
        </KeyboardAvoidingView>
      )}
    </View>
  );
}
