import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FormButtons } from '@/components/common/FormButtons';
import { Words } from '@/components/common/Words';
import { Toggle } from '@/components/settings/Toggle';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import type { ImportPlan } from '@/services/backup/import';
import { layout } from '@/theme/look';

import { amountText } from './amountText';

interface Props {
  plan: ImportPlan;
  busy: boolean;
  onConfirm: (replaceSettings: boolean) => void;
  onCancel: () => void;
}

const SKIPPED = [
  'alreadyKept',
  'damaged',
  'newer',
  'damagedLists',
  'othersQueue',
] as const;

/** What a backup will add, before anything is changed. */
export function ImportPreview({
  plan,
  busy,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const [replaceSettings, setReplaceSettings] = useState(false);
  const { runs, lists, queue } = plan;
  const adds = runs.size + lists.length > 0;
  return (
    <>
      <View style={layout.tight} role="alert" testID="backup-preview">
        <Words as="small" tone="muted">
          {t('backup.madeOn', { date: momentText(plan.exportedAt) })}
        </Words>
        {adds && (
          <Words as="strong">
            {t('backup.adds', { what: amountText(runs.size, lists.length) })}
          </Words>
        )}
        {queue.length > 0 && (
          <Words as="strong">
            {t('backup.queues', { count: queue.length })}
          </Words>
        )}
        {!adds && queue.length === 0 && (
          <Words as="strong">{t('backup.nothingNew')}</Words>
        )}
        {SKIPPED.filter((kind) => plan[kind] > 0).map((kind) => (
          <Words
            key={kind}
            as="small"
            tone={kind === 'alreadyKept' ? 'secondary' : 'warning'}
          >
            {t(`backup.skipped.${kind}`, { count: plan[kind] })}
          </Words>
        ))}
        {!plan.settings && (
          <Words as="small" tone="warning">
            {t('backup.skipped.settings')}
          </Words>
        )}
      </View>
      {plan.settings && (
        <Toggle
          name={t('backup.replaceSettings')}
          hint={t('backup.replaceSettingsHint')}
          on={replaceSettings}
          onChange={setReplaceSettings}
        />
      )}
      <FormButtons
        label={t('backup.import.confirm')}
        onPress={() => onConfirm(replaceSettings)}
        onCancel={onCancel}
        busy={busy}
        testID="backup-confirm"
      />
    </>
  );
}
