import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import { makeTape } from '@/core/tape/madeCode';
import { DAILY_SPEEDS } from '@/core/tape/tape';
import { useStack } from '@/hooks/routes';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { newSeed } from '@/services/identity';
import { useSettings } from '@/store/useSettings';

import { CodeForm } from './CodeForm';
import { DailyRow } from './DailyRow';

/** Home's three ways to a tape: today's, someone's code, or a new one. */
export function TapeChooser(): ReactElement {
  const stack = useStack();
  const settings = useSettings((state) => state.settings);
  const day = useToday();
  const open = (code: string): void => stack.navigate('Tape', { code });
  return (
    <>
      <Card>
        <View>
          <Words as="label" tone="secondary">
            {t('tape.today')}
          </Words>
          <Words as="small" tone="muted">
            {t('tape.todayHint')}
          </Words>
        </View>
        {DAILY_SPEEDS.map((speed) => (
          <DailyRow key={speed} day={day} speed={speed} />
        ))}
      </Card>
      <CodeForm onOpen={open} />
      <Pill
        label={t('tape.make')}
        icon="add"
        onPress={() => open(makeTape(settings, newSeed()).code)}
      />
      {settings.callSource !== 'bundled' && (
        <Words as="small" tone="muted" centred>
          {t('tape.makeNeedsBundled')}
        </Words>
      )}
    </>
  );
}
