import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { Filter } from '@/components/common/Filter';
import { Icon } from '@/components/common/Icon';
import { List } from '@/components/common/List';
import { Pill } from '@/components/common/Pill';
import { SectionLabel } from '@/components/common/SectionLabel';
import { UnreadableNotices } from '@/components/common/UnreadableNotices';
import { Words } from '@/components/common/Words';
import { BackupReminder } from '@/components/storage/BackupReminder';
import { SETTINGS } from '@/constants/settings';
import type { GroupSummary } from '@/core/bests/group';
import {
  arrangeBests,
  BESTS_ORDERS,
  isListed,
  type BestsOrder,
  type Listed,
} from '@/core/bests/listing';
import { valuesIn } from '@/core/numbers';
import { useStack } from '@/hooks/routes';
import { useWide } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { layout, space } from '@/theme/look';

import { GroupRow } from './GroupRow';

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

type Heading = 'setups' | 'notComparable';

function Divider({ heading }: { heading: Heading }): ReactElement {
  const old = heading === 'notComparable';
  return (
    <View style={[layout.tight, styles.divider]}>
      <SectionLabel>
        {t(old ? 'common.notComparable' : 'bests.setups')}
      </SectionLabel>
      {old && (
        <Words as="small" tone="muted">
          {t('common.notComparableWhy')}
        </Words>
      )}
    </View>
  );
}

const under = (heading: Heading, groups: Listed[]): (Heading | Listed)[] =>
  groups.length > 0 ? [heading, ...groups] : [];

export function BestsList({
  summaries,
  readAt,
}: {
  summaries: GroupSummary[];
  /** When the summaries were read. */
  readAt: string;
}): ReactElement {
  const [order, setOrder] = useState<BestsOrder>('recent');
  const [callers, setCallers] = useState<number>();

  const { current, notComparable, tapes } = arrangeBests(
    summaries,
    { order, callers },
    readAt,
  );
  // With nothing else to list, the tapes start unfolded.
  const [tapesShown, setTapesShown] = useState(
    current.length + notComparable.length === 0,
  );
  const rows = [
    ...(tapesShown ? [...tapes, ...under('setups', current)] : current),
    ...under('notComparable', notComparable),
  ];
  const columns = useWide() && rows.length > 1 ? 2 : 1;
  const listed = summaries.filter(isListed);
  const any = listed.length > 0;
  const filtered = listed.length > 1 || callers !== undefined;
  return (
    <List
      data={rows}
      numColumns={columns}
      overrideItemLayout={(cell, row) => {
        cell.span = typeof row === 'string' ? columns : 1;
      }}
      keyExtractor={(row) =>
        typeof row === 'string'
          ? row
          : `${row.algoVersion}:${row.setupSignature}`
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Divider heading={item} />
        ) : (
          <View style={columns > 1 && styles.cell}>
            <GroupRow summary={item} />
          </View>
        )
      }
      above={
        <>
          <UnreadableNotices groups={summaries} />
          <BackupReminder />
          {!any && <NoRuns />}
          {filtered && (
            <View style={layout.wrap}>
              <View style={styles.order}>
                <Choices
                  name={t('bests.sort')}
                  options={BESTS_ORDERS}
                  labelOf={(each) => t(`bests.order.${each}`)}
                  value={order}
                  onChange={setOrder}
                />
              </View>
              <Filter
                name={t('bests.callers')}
                options={valuesIn(SETTINGS.callers)}
                value={callers}
                onChange={setCallers}
              />
            </View>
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
  cell: { flex: 1, paddingHorizontal: space(1) },
  order: { flexGrow: 2 },
  empty: { paddingVertical: space(10) },
  divider: { paddingVertical: space(2) },
});
