import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Stacks its children with a hairline between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} className={index > 0 ? 'border-t border-hairline' : ''}>
            {child}
          </View>
        ))}
    </View>
  );
}
