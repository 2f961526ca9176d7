import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import { Spelled } from '@/components/review/Spelled';
import { StationRow, type RowProps } from '@/components/review/StationRow';
import { TypedAgainst } from '@/components/review/TypedAgainst';
import type { Contact } from '@/core/onAir/record';
import type { Transcript } from '@/core/onAir/transcript';
import { t } from '@/i18n';
import { corner, layout, space } from '@/theme/look';

import { FullTranscript, ShortTranscript } from './Transcripts';

/** Names each part of a contact that was logged wrongly, and shows how. */
function WrongParts({
  contact: { parts },
}: {
  contact: Contact;
}): ReactElement {
  return (
    <>
      {parts
        .filter(({ right }) => !right)
        .map(({ part, sent, typed }) => (
          <View key={part} style={styles.part}>
            <Words as="small" tone="wrong">
              {t('onAir.wrongPart', { part: t(`onAir.part.${part}`, part) })}
            </Words>
            <TypedAgainst call={sent} text={typed} />
          </View>
        ))}
    </>
  );
}

/** A line of the log for a call that nobody had answered. */
function Unanswered({ contact }: { contact: Contact }): ReactElement {
  return (
    <Card accessible style={styles.unanswered} testID="review-row">
      <View style={layout.spread}>
        <Spelled as="call">{contact.parts[0]?.typed ?? ''}</Spelled>
        <Words as="strong" tone="wrong">
          {t('onAir.result.busted')}
        </Words>
      </View>
      <Words as="caption" tone="muted">
        {t('onAir.nobody')}
      </Words>
    </Card>
  );
}

/** One station that you logged or gave up, with what passed between you. */
export function ContactRow({
  transcript: { contact, caller, sends },
  ...row
}: RowProps & { transcript: Transcript }): ReactElement {
  if (!caller) return <Unanswered contact={contact} />;
  const { result, parts } = contact;
  return (
    <StationRow
      {...row}
      caller={caller}
      result={t(`onAir.result.${result}`)}
      tone={result === 'good' ? 'right' : 'wrong'}
      passage={sends}
      whenOpen={<FullTranscript sends={sends} />}
    >
      {row.replay.choice?.caller.call !== caller.call && (
        <ShortTranscript sends={sends} />
      )}
      {caller.wrongTexts
        .filter((text) => text !== parts[0]?.typed)
        .map((text) => (
          <TypedAgainst key={text} call={caller.call} text={text} />
        ))}
      <WrongParts contact={contact} />
    </StationRow>
  );
}

const styles = StyleSheet.create({
  part: { marginTop: space(1) },
  unanswered: {
    gap: 0,
    padding: space(3),
    marginBottom: space(1),
    borderRadius: corner.small,
  },
});
