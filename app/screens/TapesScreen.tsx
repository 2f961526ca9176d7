import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { Scroll } from '@/components/common/Scroll';
import { Words } from '@/components/common/Words';
import { CodeForm } from '@/components/tape/CodeForm';
import { DailyRow } from '@/components/tape/DailyRow';
import { makeTape } from '@/core/tape/madeCode';
import { DAILY_SPEEDS } from '@/core/tape/tape';
import { useStack } from '@/hooks/routes';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { newSeed } from '@/services/identity';
import { useSettings } from '@/store/useSettings';

/** The three ways to a tape: today's, someone's code, or a new one. */
export function TapesScreen(): ReactElement {
  const stack = useStack();
  const settings = useSettings((state) => state.settings);
  const day = useToday();
  const open = (code: string): void => stack.navigate('Tape', { code });
  return (
    <Page title={t('tape.all')}>
      <Scroll>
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
      </Scroll>
    </Page>
  );
}
