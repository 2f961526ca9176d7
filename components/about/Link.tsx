import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

export function Link({
  label,
  href,
}: {
  label: string;
  href: string;
}): ReactElement {
  const { mutate: open, isError } = useMutation({ mutationFn: openURL });
  // In a browser it is a real link, which opens beside the app, not over it.
  const target: { onPress: () => void } = Platform.select({
    web: {
      href,
      hrefAttrs: { target: '_blank', rel: 'noreferrer' },
      onPress: () => undefined,
    },
    default: { onPress: () => open(href) },
  });
  return (
    <>
      <Tap role="link" style={layout.row} {...target}>
        <Words as="strong" tone="action" style={layout.fill}>
          {label}
        </Words>
        <Icon name="open-outline" size={18} />
      </Tap>
      {isError && <Notice text={t('about.linkFailed')} />}
    </>
  );
}
