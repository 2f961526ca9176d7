import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap, type TapProps } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import type { PanelProps } from '@/components/kinds/controls';
import { COMMANDS } from '@/core/onAir/intent';
import type { RunSettings } from '@/core/settings';
import { narrower } from '@/core/signal/filter';
import { t } from '@/i18n';
import { useRun } from '@/store/useRun';
import { corner, layout, space, tint } from '@/theme/look';

import { hasFilter, useFilter } from './useFilter';

const REQUESTS = ['askAgain', 'askSlower', 'giveUp'] as const;
const SIZED = { maxFontSizeMultiplier: 1.3 };

interface KeyProps extends TapProps {
  label: string;
  detail: string;
  /** A screen reader says the detail whenever it changes. */
  spoken?: boolean;
}

function Key({ label, detail, spoken, ...tap }: KeyProps): ReactElement {
  return (
    <Tap style={[layout.centre, styles.key]} {...tap}>
      <Words as="strong" tone="action" {...SIZED}>
        {label}
      </Words>
      <Words
        as="caption"
        tone="secondary"
        aria-live={spoken ? 'polite' : undefined}
        {...SIZED}
      >
        {detail}
      </Words>
    </Tap>
  );
}

/** Each press narrows the filter, and the one after the narrowest opens it wide. */
function FilterWidth({ setup }: { setup: RunSettings }): ReactElement {
  const [filter, set] = useFilter(setup);
  const { widthHz } = filter;
  const next = narrower(filter);
  return (
    <Key
      label={t('onAir.filter.name')}
      detail={widthHz ? t('run.hz', { hz: widthHz }) : t('onAir.filter.wide')}
      spoken
      onPress={() =>
        set(next.widthHz === widthHz ? { ...filter, widthHz: null } : next)
      }
      testID="filter-width"
    />
  );
}

/** Buttons for three requests, each with the word that does the same when typed. */
export function Requests({ setup, clearField }: PanelProps): ReactElement {
  const enter = useRun((state) => state.enter);
  return (
    <View style={[layout.wrap, styles.row]}>
      {REQUESTS.map((name) => (
        <Key
          key={name}
          label={t(`onAir.ask.${name}`)}
          detail={COMMANDS[name]}
          onPress={() => {
            if (enter(COMMANDS[name]) && name === 'giveUp') clearField();
          }}
        />
      ))}
      {hasFilter(setup) && <FilterWidth setup={setup} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space(1), flexShrink: 0 },
  key: {
    flexGrow: 1,
    minWidth: space(17),
    borderRadius: corner.small,
    backgroundColor: tint.actionWash,
  },
});
