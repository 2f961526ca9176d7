import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Words } from '@/components/common/Words';
import {
  useSetupDetail,
  useSetupName,
} from '@/components/exercises/useSetupName';
import type { FullSetup } from '@/core/settings';
import { dotted, setupTitle } from '@/i18n/format';

/** A setup's name, over its callers, speed and length and whatever else sets it apart. */
export function SetupLines({ setup }: { setup: FullSetup }): ReactElement {
  const name = useSetupName(setup);
  const detail = useSetupDetail(setup);
  return (
    <View>
      <Words as="strong" testID="setup-name">
        {name}
      </Words>
      <Words as="caption" tone="secondary">
        {dotted(setupTitle(setup), detail)}
      </Words>
    </View>
  );
}
