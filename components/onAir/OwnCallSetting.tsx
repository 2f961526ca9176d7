import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CALLSIGN_INPUT } from '@/components/common/callsignInput';
import { Card } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { SETTINGS } from '@/constants/settings';
import { tidyCall } from '@/core/callsign';
import { ownCallOf } from '@/core/onAir/messages';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';
import { settingText } from '@/i18n/format';
import { useAccount } from '@/store/useAccount';
import { CALL_FONT } from '@/theme/look';

const { pattern, initial } = SETTINGS.ownCall;

/** An empty field goes back to the account's call, or to the default. */
const callIn = (typed: string): string => tidyCall(typed) || initial;

/** The call that your station sends. Like any setting, it is saved as it changes. */
export function OwnCallSetting(): ReactElement {
  const [saved, save] = useSetting('ownCall');
  const call = ownCallOf(
    saved,
    useAccount(({ profile }) => profile?.callsign),
  );
  const [draft, setDraft] = useState<string | null>(null);
  const invalid = draft !== null && !pattern.test(callIn(draft));
  return (
    <Card>
      <Field
        {...CALLSIGN_INPUT}
        label={settingText('ownCall', 'name')}
        hint={
          invalid
            ? t('settings.station.invalid.ownCall')
            : settingText('ownCall', 'hint')
        }
        value={draft ?? call}
        onChangeText={(typed) => {
          setDraft(typed);
          if (pattern.test(callIn(typed))) save(callIn(typed));
        }}
        onBlur={() => invalid || setDraft(null)}
        selectTextOnFocus
        returnKeyType="done"
        style={styles.call}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ call: { fontFamily: CALL_FONT } });
