import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';
import { shareText } from '@/services/device/shareText';
import { layout } from '@/theme/look';

interface Props {
  label: string;
  text: string;
}

/** Shares a few lines, and says so where no share sheet shows that it has. */
export function ShareButton({ label, text }: Props): ReactElement {
  const { mutate, data, isError } = useMutation({ mutationFn: shareText });
  return (
    <View style={layout.tight}>
      <Pill label={label} icon="share-outline" onPress={() => mutate(text)} />
      <View role="status">
        {data === 'clipboard' && (
          <Words as="small" tone="secondary" centred>
            {t('tape.copiedToClipboard')}
          </Words>
        )}
        {isError && (
          <>
            <Words as="small" tone="warning">
              {t('tape.shareFailed')}
            </Words>
            <Words as="small" selectable>
              {text}
            </Words>
          </>
        )}
      </View>
    </View>
  );
}
