import type { ReactElement } from 'react';

import { cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { layout, space } from '@/theme/look';

/** Home's way to the tapes. */
export function TapesLink(): ReactElement {
  const stack = useStack();
  return (
    <Tap
      onPress={() => stack.navigate('Tapes')}
      style={[cardStyles.card, layout.row, { paddingVertical: space(3) }]}
      testID="open-tapes"
    >
      <Icon name="recording-outline" />
      <Words as="strong" style={layout.fill}>
        {t('tape.today')}
      </Words>
      <Icon name="chevron-forward" size={16} />
    </Tap>
  );
}
