import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CALLSIGN_INPUT } from '@/components/common/callsignInput';
import { Field } from '@/components/common/Field';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { Sheet } from '@/components/common/Sheet';
import { Words } from '@/components/common/Words';
import { SETTINGS } from '@/constants/settings';
import {
  readStation,
  STATION_FIELDS,
  typedStation,
  type OwnStation,
} from '@/core/onAir/ownStation';
import { t } from '@/i18n';
import { useAccount } from '@/store/useAccount';
import { useSettings } from '@/store/useSettings';
import { CALL_FONT } from '@/theme/look';

interface Props {
  /** With it, the sheet stands before a run, and both of its buttons go on to that. */
  onStart?: () => void;
  onClose: () => void;
}

/** Asks for what your station sends on air. */
export function StationSheet({ onStart, onClose }: Props): ReactElement {
  const { settings, change } = useSettings();
  const accountCall = useAccount(({ profile }) => profile?.callsign);
  const [typed, setTyped] = useState(() => typedStation(settings));
  const [wasRefused, setWasRefused] = useState(false);
  const valid = readStation(typed);

  function finish(station: Partial<OwnStation>): void {
    change({ ...station, stationAsked: true });
    onClose();
    onStart?.();
  }

  function save(): void {
    if (STATION_FIELDS.every((field) => field in valid)) finish(valid);
    else setWasRefused(true);
  }

  /** A tap beside the sheet starts nothing, and keeps what was rightly typed. */
  function dismiss(): void {
    change(valid);
    onClose();
  }

  return (
    <Sheet title={t('settings.station.title')} onClose={dismiss}>
      <Words as="small" tone="secondary">
        {t('settings.station.about')}
        {onStart && ` ${t('settings.station.later')}`}
      </Words>
      {STATION_FIELDS.map((field) => (
        <Field
          key={field}
          {...CALLSIGN_INPUT}
          {...(field === 'ownNumber' && { keyboardType: 'number-pad' })}
          autoFocus={field === 'ownCall'}
          label={t(`settings.station.${field}`)}
          hint={
            field === 'ownCall' && !typed.ownCall
              ? t('settings.station.withoutCall', {
                  call: accountCall ?? SETTINGS.ownCall.initial,
                })
              : undefined
          }
          error={
            wasRefused && !(field in valid)
              ? t(`settings.station.invalid.${field}`)
              : undefined
          }
          value={typed[field]}
          onChangeText={(text) => setTyped({ ...typed, [field]: text })}
          onSubmitEditing={save}
          submitBehavior="submit"
          returnKeyType="done"
          style={styles.keyed}
        />
      ))}
      <PillRow>
        {onStart ? (
          <Pill label={t('settings.station.skip')} onPress={() => finish({})} />
        ) : (
          <Pill label={t('common.cancel')} onPress={onClose} />
        )}
        <Pill label={t('settings.station.save')} onPress={save} filled />
      </PillRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({ keyed: { fontFamily: CALL_FONT } });
