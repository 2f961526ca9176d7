import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import { layout } from '@/theme/look';

interface Props {
  title: string;
  hint: string;
  children: ReactNode;
}

export function TaskCard({ title, hint, children }: Props): ReactElement {
  return (
    <Card>
      <View style={layout.tight}>
        <Words as="heading" role="heading" aria-level={2}>
          {title}
        </Words>
        <Words as="small" tone="secondary">
          {hint}
        </Words>
      </View>
      {children}
    </Card>
  );
}
