import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { CALLER_OPTIONS, Filter } from '@/components/common/Filter';
import { Icon } from '@/components/common/Icon';
import { List } from '@/components/common/List';
import { Pill } from '@/components/common/Pill';
import { SectionLabel } from '@/components/common/SectionLabel';
import { UnreadableNotices } from '@/components/common/UnreadableNotices';
import { Words } from '@/components/common/Words';
import { BackupReminder } from '@/components/storage/BackupReminder';
import type { GroupSummary } from '@/core/bests/group';
import {
  arrangeBests,
  BESTS_ORDERS,
  isListed,
  type BestsOrder,
} from '@/core/bests/listing';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import type { Risk } from '@/services/storage/deviceStore';
import { layout, space } from '@/theme/look';

import { GroupRow } from './GroupRow';

const ORDERS = BESTS_ORDERS.map((value) => ({
  value,
  label: t(`bests.order.${value}`),
}));

function NoRuns(): ReactElement {
  const stack = useStack();
  return (
    <Card style={[layout.centre, styles.empty]}>
      <Icon name="trophy-outline" tone="gold" size={48} />
      <Words as="heading">{t('bests.empty')}</Words>
      <Words tone="secondary" centred>
        {t('bests.emptyHint')}
      </Words>
      <Pill
        label={t('bests.restore')}
        onPress={() => stack.navigate('Backup')}
      />
    </Card>
  );
}

function NotComparable(): ReactElement {
  return (
    <View style={[layout.tight, styles.divider]}>
      <SectionLabel>{t('common.notComparable')}</SectionLabel>
      <Words as="small" tone="muted">
        {t('common.notComparableWhy')}
      </Words>
    </View>
  );
}

export function BestsList({
  summaries,
  risk,
}: {
  summaries: GroupSummary[];
  risk: Risk | null;
}): ReactElement {
  const [order, setOrder] = useState<BestsOrder>('recent');
  const [callers, setCallers] = useState<number>();
  const [tapesShown, setTapesShown] = useState(false);
  const { current, notComparable, tapes } = arrangeBests(summaries, {
    order,
    callers,
  });
  const rows = [...(tapesShown ? tapes : []), ...current, ...notComparable];
  const any = summaries.some(isListed);
  return (
    <List
      data={rows}
      keyExtractor={(row) => `${row.algoVersion}:${row.setupSignature}`}
      renderItem={({ item }) => (
        <>
          {item === notComparable[0] && <NotComparable />}
          {item === current[0] && item !== rows[0] && (
            <View style={styles.divider}>
              <SectionLabel>{t('bests.setups')}</SectionLabel>
            </View>
          )}
          <GroupRow summary={item} />
        </>
      )}
      above={
        <>
          <UnreadableNotices groups={summaries} />
          {risk && summaries.some(({ best }) => best) && (
            <BackupReminder risk={risk} />
          )}
          {any ? (
            <View style={layout.wrap}>
              <View style={styles.order}>
                <Choices
                  name={t('bests.sort')}
                  options={ORDERS}
                  value={order}
                  onChange={setOrder}
                />
              </View>
              <Filter
                name={t('bests.callers')}
                options={CALLER_OPTIONS}
                value={callers}
                onChange={setCallers}
              />
            </View>
          ) : (
            <NoRuns />
          )}
          {tapes.length > 0 && (
            <Pill
              label={t('bests.tapes', { count: tapes.length })}
              icon={tapesShown ? 'chevron-up' : 'chevron-down'}
              aria-expanded={tapesShown}
              onPress={() => setTapesShown(!tapesShown)}
            />
          )}
          {any && rows.length + tapes.length === 0 && (
            <Words tone="secondary">{t('bests.noneMatch')}</Words>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  order: { flexGrow: 2 },
  empty: { paddingVertical: space(10) },
  divider: { paddingVertical: space(2) },
});
