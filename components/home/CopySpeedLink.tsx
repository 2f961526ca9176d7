import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { ReadingCard } from '@/components/progress/ReadingCard';
import {
  marginText,
  speedName,
  speedText,
} from '@/components/progress/speedText';
import { useProgress } from '@/components/progress/useProgress';
import { useBestIsRead } from '@/hooks/historyQueries';
import { useGoToTab } from '@/hooks/routes';
import { layout, space } from '@/theme/look';

/** The copy speed, once there is one. It opens Progress. */
export function CopySpeedLink(): ReactElement | null {
  const goToTab = useGoToTab();
  const progress = useProgress(useBestIsRead()).data;
  if (!progress) return null;
  if (!progress.overview) return <ReadingCard {...progress} />;
  const { speed, spaced } = progress.overview;
  if (speed.kind === 'tooFew') return null;
  return (
    <Tap
      onPress={() => goToTab('Progress')}
      style={[cardStyles.card, layout.row, { paddingVertical: space(3) }]}
      testID="home-copy-speed"
    >
      <View style={[layout.fill, layout.spread]}>
        <Words as="label" tone="secondary">
          {speedName(spaced)}
        </Words>
        <Words as="heading">
          {speedText(speed)}
          <Words as="small" tone="muted">
            {marginText(speed)}
          </Words>
        </Words>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Tap>
  );
}
