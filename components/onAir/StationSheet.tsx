import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { CALLSIGN_INPUT } from '@/components/common/callsignInput';
import { Field } from '@/components/common/Field';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { Sheet } from '@/components/common/Sheet';
import { Words } from '@/components/common/Words';
import { SETTINGS } from '@/constants/settings';
import type { OnAirEvent } from '@/core/onAir/events/event';
import {
  readStation,
  STATION_FIELDS,
  typedStation,
  type OwnStation,
  type StationField,
} from '@/core/onAir/ownStation';
import { t } from '@/i18n';
import { useAccount } from '@/store/useAccount';
import { useSettings } from '@/store/useSettings';
import { CALL_FONT, layout } from '@/theme/look';

import { partsText } from './enterText';

interface Props {
  /** With it, the sheet stands before a run, and both of its buttons go on to that. */
  onStart?: () => void;
  /** That run's event, whose contact is explained. */
  event?: OnAirEvent;
  onClose: () => void;
}

const howItGoesText = ({ parts }: OnAirEvent): string =>
  t('settings.station.contact', {
    count: parts.length,
    parts: partsText(parts.map(({ name }) => name)),
  });

/** Asks for what your station sends on air. */
export function StationSheet({ onStart, event, onClose }: Props): ReactElement {
  const { settings, change } = useSettings();
  const call = useAccount(
    ({ profile }) => profile?.callsign ?? SETTINGS.ownCall.initial,
  );
  const [typed, setTyped] = useState(() => typedStation(settings));
  const [checked, setChecked] = useState<readonly StationField[]>([]);
  const inputs = useRef<(TextInput | null)[]>([]);
  const valid = readStation(typed);

  function finish(station: Partial<OwnStation>): void {
    change({ ...station, stationAsked: true });
    onClose();
    onStart?.();
  }

  function save(): void {
    if (STATION_FIELDS.every((field) => field in valid)) finish(valid);
    else setChecked(STATION_FIELDS);
  }

  function goOnFrom(field: StationField, index: number): void {
    const next = inputs.current[index + 1];
    if (!next) save();
    else if (field in valid) next.focus();
    else setChecked([...checked, field]);
  }

  /** A tap beside the sheet starts nothing, and keeps what was rightly typed. */
  function dismiss(): void {
    change(valid);
    onClose();
  }

  return (
    <Sheet
      title={t('settings.station.title')}
      onClose={dismiss}
      footer={
        <PillRow>
          {onStart ? (
            <Pill
              label={t('settings.station.skip')}
              onPress={() => finish({})}
            />
          ) : (
            <Pill label={t('common.cancel')} onPress={onClose} />
          )}
          <Pill label={t('settings.station.save')} onPress={save} filled />
        </PillRow>
      }
    >
      <Words as="small" tone="secondary">
        {event ? howItGoesText(event) : t('settings.station.about')}
      </Words>
      {/* Two fields to a row leave the buttons above a small phone's keyboard. */}
      <View style={[layout.wrap, styles.fields]}>
        {STATION_FIELDS.map((field, i) => (
          <View key={field} style={styles.half}>
            <Field
              {...CALLSIGN_INPUT}
              {...(field === 'ownNumber' && { keyboardType: 'number-pad' })}
              ref={(input) => void (inputs.current[i] = input)}
              autoFocus={i === 0}
              label={t(`settings.station.${field}`)}
              hint={t(`settings.station.hints.${field}`, { call })}
              error={
                checked.includes(field) && !(field in valid)
                  ? t(`settings.station.invalid.${field}`)
                  : undefined
              }
              value={typed[field]}
              onChangeText={(text) => setTyped({ ...typed, [field]: text })}
              onSubmitEditing={() => goOnFrom(field, i)}
              submitBehavior="submit"
              blurOnSubmit={false}
              returnKeyType={STATION_FIELDS[i + 1] ? 'next' : 'done'}
              style={styles.keyed}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: '45%', minWidth: 120 },
  keyed: { fontFamily: CALL_FONT },
});
