import { useState } from 'react';
import { Pressable } from 'react-native';
import { Icon, IconButton, RowGroup, Sheet, Text, type IconName } from '@/components/ui';

export interface MenuItem {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** An ellipsis button that opens `items` in a bottom sheet. */
export function MenuButton({ label, items }: { label: string; items: MenuItem[] }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem) {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {items.map((item) => (
              <Pressable
                key={item.label}
                role="button"
                onPress={() => selectItem(item)}
                className="min-h-[52px] flex-row items-center gap-3 active:opacity-70"
              >
                <Icon name={item.icon} />
                <Text className="flex-1">{item.label}</Text>
              </Pressable>
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
