import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  variant?: 'heading' | 'subheading';
  action?: { label: string; 'aria-label'?: string; onPress: () => void };
}

export function SectionHeading({ title, variant = 'subheading', action }: Props): ReactNode {
  return (
    <View style={layout.row}>
      <Text role="heading" aria-level={2} variant={variant} style={layout.fill}>
        {title}
      </Text>
      {action && <Button variant="plain" compact {...action} />}
    </View>
  );
}
