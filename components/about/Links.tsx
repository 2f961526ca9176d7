import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { LINKS } from '@/constants/links';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

export function Links(): ReactElement {
  const { mutate: open, isError } = useMutation({ mutationFn: openURL });
  // In a browser each is a real link, which opens beside the app, not over it.
  const linkTo = (href: string): { onPress: () => void } =>
    Platform.select({
      web: {
        href,
        hrefAttrs: { target: '_blank', rel: 'noreferrer' },
        onPress: () => undefined,
      },
      default: { onPress: () => open(href) },
    });
  return (
    <>
      <SectionLabel>{t('about.links')}</SectionLabel>
      <Card style={layout.tight}>
        <Words as="small" tone="muted">
          {t('about.linksHint')}
        </Words>
        {LINKS.map(({ name, url }) => (
          <Tap key={name} role="link" style={layout.row} {...linkTo(url)}>
            <Words as="strong" tone="action" style={layout.fill}>
              {t(`about.link.${name}`)}
            </Words>
            <Icon name="open-outline" size={18} />
          </Tap>
        ))}
        {isError && <Notice text={t('about.linkFailed')} />}
      </Card>
    </>
  );
}
